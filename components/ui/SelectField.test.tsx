import { listOptions } from '@/components/ui/options';
import { SelectField } from '@/components/ui/SelectField';
import { selectPickerValue } from '@/dev/testing/interactions';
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

    await selectPickerValue('Repeat', 'weekly');

    expect(onChange.mock.calls).toEqual([['weekly']]);
  });
});
