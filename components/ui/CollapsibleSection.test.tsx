import { screen } from '@testing-library/react-native';

import { CollapsibleSection } from '@/components/ui/CollapsibleSection';
import { Text } from '@/components/ui/Text';
import { pressButton } from '@/dev/testing/interactions';
import { renderComponent } from '@/dev/testing/render-component';

function renderSection({ hasError = false } = {}) {
  return renderComponent(
    <CollapsibleSection title="Vitals" hasError={hasError}>
      <Text>Content</Text>
    </CollapsibleSection>,
  );
}

describe('CollapsibleSection', () => {
  it('starts collapsed', async () => {
    await renderSection();

    expect(screen.queryByText('Content')).toBeNull();
  });

  it('expands when its header is pressed', async () => {
    await renderSection();

    await pressButton('Vitals');

    expect(screen.getByText('Content')).toBeOnTheScreen();
  });

  it('expands when it contains an error', async () => {
    await renderSection({ hasError: true });

    expect(screen.getByText('Content')).toBeOnTheScreen();
  });
});
