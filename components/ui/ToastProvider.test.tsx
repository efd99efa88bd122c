import { act, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { Button } from '@/components/ui/Button';
import { SECOND_MS } from '@/constants/durations';
import { pressButton } from '@/dev/testing/interactions';
import { renderComponent } from '@/dev/testing/render-component';
import { useToast } from '@/hooks/ui/useToast';

function ToastTrigger({ onUndo }: { onUndo: () => unknown }) {
  const showToast = useToast();
  return (
    <Button
      label="Show"
      onPress={() => showToast({ message: 'Saved', actions: [{ label: 'Undo', onPress: onUndo }] })}
    />
  );
}

async function renderToast(onUndo = jest.fn()) {
  await renderComponent(<ToastTrigger onUndo={onUndo} />);
  await pressButton('Show');
}

afterEach(() => jest.useRealTimers());

describe('useToast', () => {
  it('announces the message to screen readers', async () => {
    await renderToast();

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Saved');
  });

  it('hides the toast when an action is pressed', async () => {
    await renderToast();

    await pressButton('Undo');

    expect(screen.queryByText('Saved')).toBeNull();
  });

  it('reports a failed action', async () => {
    await renderToast(jest.fn().mockRejectedValue(new Error('Storage is full')));

    await pressButton('Undo');

    expect(screen.getByText(/Something went wrong/)).toBeOnTheScreen();
  });

  it('hides the toast after a timeout', async () => {
    jest.useFakeTimers();
    await renderToast();

    await act(async () => jest.advanceTimersByTime(8 * SECOND_MS));

    expect(screen.queryByText('Saved')).toBeNull();
  });
});
