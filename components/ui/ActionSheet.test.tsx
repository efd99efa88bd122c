import { screen } from '@testing-library/react-native';

import { ActionSheet } from '@/components/ui/ActionSheet';
import { pressButton } from '@/dev/testing/interactions';
import { renderComponent } from '@/dev/testing/render-component';

function renderSheet(onPress: jest.Mock) {
  return renderComponent(
    <ActionSheet title="Snooze" options={[{ label: '1 hour', onPress }]} onClose={jest.fn()} />,
  );
}

describe('ActionSheet', () => {
  it('runs an option once when it is pressed twice', async () => {
    const onPress = jest.fn();
    await renderSheet(onPress);

    await pressButton('1 hour');
    await pressButton('1 hour');

    expect(onPress).toHaveBeenCalledTimes(1);
  });

  it('reports a failed option', async () => {
    await renderSheet(jest.fn().mockRejectedValue(new Error('Storage is full')));

    await pressButton('1 hour');

    expect(screen.getByText(/Something went wrong/)).toBeOnTheScreen();
  });
});
