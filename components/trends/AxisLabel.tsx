import type { ReactElement } from 'react';

import { Text } from '@/components/ui/Text';
import { MAX_FIXED_BAR_FONT_SCALE } from '@/constants/typography';

interface AxisLabelProps {
  isSelected?: boolean;
  children: string | number;
}

/** A label of a chart or grid. Their geometry is fixed, so its font scale is limited. */
export function AxisLabel({ isSelected = false, children }: AxisLabelProps): ReactElement {
  return (
    <Text
      variant={isSelected ? 'tabLabel' : 'iconLabel'}
      color={isSelected ? 'onSurface' : 'onSurfaceVariant'}
      maxFontSizeMultiplier={MAX_FIXED_BAR_FONT_SCALE}
    >
      {children}
    </Text>
  );
}
