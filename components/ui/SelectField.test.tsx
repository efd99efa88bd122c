import { fireEventAsync, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { listOptions } from '@/components/ui/options';
import { SelectField } from '@/components/ui/SelectField';
import { pressButton } from '@/dev/testing/interactions';
import { renderComponent } from '@/dev/testing/render-component';

describe('SelectField', () => {
  it('reports only the chosen value', async () => {
    const onChange = jest.fn();
    await renderComponent(
      <SelectField
        label="Repeat"
        options={listOptions({ daily: 'Daily', weekly: 'Weekly' })}
        value="daily"
        onChange={onChange}
      />,
    );
    if (Platform.OS === 'ios') await pressButton('Repeat: Daily');

    await fireEventAsync(screen.getByLabelText('Repeat'), 'valueChange', 'weekly', 1);

    expect(onChange.mock.calls).toEqual([['weekly']]);
  });
});
