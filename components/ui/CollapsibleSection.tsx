import { type ReactElement, useState } from 'react';

import { Section, SectionBody, type SectionProps } from '@/components/ui/Section';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Touchable } from '@/components/ui/Touchable';

interface CollapsibleSectionProps extends Pick<
  SectionProps,
  'color' | 'icon' | 'isPadded' | 'children'
> {
  title: string;
  /** A short digest of the content, shown while collapsed. */
  summary?: string;
  isInitiallyExpanded?: boolean;
  /** Expands the section, so that an invalid field inside it is visible. */
  hasError?: boolean;
}

export function CollapsibleSection({
  title,
  summary,
  color = 'primary',
  icon,
  isPadded = false,
  isInitiallyExpanded = false,
  hasError = false,
  children,
}: CollapsibleSectionProps): ReactElement {
  const [isExpanded, setIsExpanded] = useState(isInitiallyExpanded);
  if (hasError && !isExpanded) {
    setIsExpanded(true);
  }

  return (
    <Section color={color}>
      <Touchable aria-expanded={isExpanded} onPress={() => setIsExpanded(!isExpanded)}>
        <SectionHeader
          title={title}
          color={color}
          icon={icon}
          accessory={isExpanded ? undefined : summary}
          trailingIcon={isExpanded ? 'chevron-up' : 'chevron-down'}
        />
      </Touchable>
      {isExpanded && (isPadded ? <SectionBody isBelowHeader>{children}</SectionBody> : children)}
    </Section>
  );
}
