import { fireEventAsync, screen } from '@testing-library/react-native';

import { DateTimeField } from '@/components/ui/DateTimeField';
import { pressButton } from '@/dev/testing/interactions';
import { renderComponent } from '@/dev/testing/render-component';

// 00:30 on 27 March in Berlin, the day before the clocks go forward.
const VALUE = Date.parse('2027-03-26T23:30:00Z');

async function renderField() {
  const onChange = jest.fn();
  await renderComponent(<DateTimeField label="Date" value={VALUE} onChange={onChange} />);
  return onChange;
}

// The calendar renders its days only after a native layout.
function selectDate(date: Date) {
  return fireEventAsync(screen.UNSAFE_getByProps({ mode: 'single' }), 'change', { date });
}

describe('DateTimeField', () => {
  it('keeps the wall-clock time when the date crosses a DST transition', async () => {
    const onChange = await renderField();
    await pressButton('Date: Mar 27, 2027');

    await selectDate(new Date(2027, 2, 29, 23, 59, 59));

    expect(onChange).toHaveBeenCalledWith(Date.parse('2027-03-29T00:30:00+02:00'));
  });

  it('keeps the date when the time changes', async () => {
    const onChange = await renderField();
    await pressButton('Time: 00:30');

    await fireEventAsync.changeText(screen.getByDisplayValue('00'), '18');
    await fireEventAsync.changeText(screen.getByDisplayValue('30'), '5');
    await pressButton('Done');

    expect(onChange).toHaveBeenCalledWith(Date.parse('2027-03-27T18:05:00+01:00'));
  });
});
