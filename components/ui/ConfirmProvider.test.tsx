import { screen } from '@testing-library/react-native';
import { Dimensions, StyleSheet } from 'react-native';

import { Button } from '@/components/ui/Button';
import { fillField, pressButton } from '@/dev/testing/interactions';
import { renderComponent } from '@/dev/testing/render-component';
import { type ConfirmOptions, useConfirm } from '@/hooks/ui/useConfirm';

function ConfirmTrigger({ options, onResult }: { options: ConfirmOptions; onResult: jest.Mock }) {
  const confirm = useConfirm();
  return <Button label="Open" onPress={() => void confirm(options).then(onResult)} />;
}

async function openDialog(confirmationText?: string) {
  const onResult = jest.fn();
  await renderComponent(
    <ConfirmTrigger
      options={{ title: 'Delete?', confirmLabel: 'Delete', confirmationText }}
      onResult={onResult}
    />,
  );
  await pressButton('Open');
  return onResult;
}

describe('useConfirm', () => {
  it.each([
    ['Delete', true],
    ['Cancel', false],
  ])('resolves after %s to %p', async (buttonName, expected) => {
    const onResult = await openDialog();

    await pressButton(buttonName);

    expect(onResult.mock.calls).toEqual([[expected]]);
  });

  it('hides the screen behind the dialog from screen readers', async () => {
    await openDialog();

    expect(screen.queryByRole('button', { name: 'Open' })).toBeNull();
  });

  it('limits the dialog to an absolute height within the window', async () => {
    await openDialog();

    const { maxHeight } = StyleSheet.flatten(screen.getByTestId('modal-surface').props.style);

    expect(maxHeight).toBeLessThan(Dimensions.get('window').height);
  });

  it('stays open while the typed confirmation differs', async () => {
    await openDialog('Zoë');
    await fillField('Type “Zoë” to confirm', 'Zo');

    await pressButton('Delete');

    expect(screen.getByText('That doesn’t match “Zoë”.')).toBeOnTheScreen();
  });

  it('ignores case, accents and spaces in the typed confirmation', async () => {
    const onResult = await openDialog('Zoë');
    await fillField('Type “Zoë” to confirm', 'zoe ');

    await pressButton('Delete');

    expect(onResult).toHaveBeenCalledWith(true);
  });
});
