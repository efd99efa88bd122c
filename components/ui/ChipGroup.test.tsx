import { ChipGroup, MultiChipGroup } from '@/components/ui/ChipGroup';
import { listOptions } from '@/components/ui/options';
import { pressByRole } from '@/dev/testing/interactions';
import { renderComponent } from '@/dev/testing/render-component';

const GROUP_PROPS = { label: 'Food', options: listOptions({ basil: 'Basil', dill: 'Dill' }) };

describe('ChipGroup', () => {
  it('clears an optional choice when the selected chip is pressed', async () => {
    const onClear = jest.fn();
    await renderComponent(
      <ChipGroup {...GROUP_PROPS} value="basil" onChange={jest.fn()} onClear={onClear} />,
    );

    await pressByRole('radio', 'Basil');

    expect(onClear).toHaveBeenCalledTimes(1);
  });
});

describe('MultiChipGroup', () => {
  it.each([
    ['Dill', ['basil', 'dill']],
    ['Basil', []],
  ])('toggles %s', async (chipName, expectedValues) => {
    const onChange = jest.fn();
    await renderComponent(
      <MultiChipGroup {...GROUP_PROPS} value={['basil']} onChange={onChange} />,
    );

    await pressByRole('checkbox', chipName);

    expect(onChange).toHaveBeenCalledWith(expectedValues);
  });
});
