import { act, screen } from '@testing-library/react-native';
import { useForm } from 'react-hook-form';
import { BackHandler, Platform } from 'react-native';

import { FormTextField } from '@/components/ui/FormFields';
import { FormSheet } from '@/components/ui/FormSheet';
import { fillField, pressButton } from '@/dev/testing/interactions';
import { renderComponent } from '@/dev/testing/render-component';

function NameSheet(handlers: { onSubmit: jest.Mock; onClose: jest.Mock }) {
  const form = useForm({ defaultValues: { name: '' } });
  return (
    <FormSheet form={form} title="Rename" {...handlers}>
      <FormTextField control={form.control} name="name" label="Name" />
    </FormSheet>
  );
}

async function renderSheet() {
  const handlers = { onSubmit: jest.fn(), onClose: jest.fn() };
  await renderComponent(<NameSheet {...handlers} />);
  await screen.findByRole('heading', { name: 'Rename' });
  return handlers;
}

describe('FormSheet', () => {
  it('submits once when Save is pressed twice', async () => {
    const { onSubmit } = await renderSheet();

    await pressButton('Save');
    await pressButton('Save');

    expect(onSubmit).toHaveBeenCalledTimes(1);
  });

  it('accepts another attempt after a failed save', async () => {
    const { onSubmit, onClose } = await renderSheet();
    onSubmit.mockRejectedValueOnce(new Error('Storage is full'));
    await pressButton('Save');
    await screen.findByText('Not saved');

    await pressButton('Save');

    expect(onClose).toHaveBeenCalledTimes(1);
  });

  it('stays open when onSubmit resolves to false', async () => {
    const { onSubmit, onClose } = await renderSheet();
    onSubmit.mockResolvedValue(false);

    await pressButton('Save');

    expect(onClose).not.toHaveBeenCalled();
  });

  it('closes an unchanged form without asking', async () => {
    const { onClose } = await renderSheet();

    await pressButton('Close');

    expect(onClose).toHaveBeenCalledTimes(1);
  });

  it('asks before the Android back button discards a change', async () => {
    const platform = jest.replaceProperty(Platform, 'OS', 'android');
    const addEventListener = jest.spyOn(BackHandler, 'addEventListener');
    await renderSheet();
    await fillField('Name', 'Warren');
    platform.restore();

    await act(async () => (addEventListener.mock.lastCall?.[1] as () => boolean)());

    expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
  });
});
