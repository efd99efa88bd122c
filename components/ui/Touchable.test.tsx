import { impactAsync, performAndroidHapticsAsync } from 'expo-haptics';
import { Platform, Text } from 'react-native';

import { Touchable } from '@/components/ui/Touchable';
import { pressButton } from '@/dev/testing/interactions';
import { renderComponent } from '@/dev/testing/render-component';

it('plays the haptic of the platform on a press', async () => {
  const playHaptic = Platform.select({ ios: impactAsync, android: performAndroidHapticsAsync });
  await renderComponent(
    <Touchable onPress={jest.fn()}>
      <Text>Save</Text>
    </Touchable>,
  );

  await pressButton('Save');

  expect(playHaptic).toHaveBeenCalledTimes(1);
});
