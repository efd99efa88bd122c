import { type ReactElement, type ReactNode, useRef } from 'react';

import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { SectionBody } from '@/components/ui/Section';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import type { IconName } from '@/constants/icons';
import { useErrorToast } from '@/hooks/ui/useToast';

export interface ActionSheetOption {
  label: string;
  description?: string;
  icon?: IconName;
  leading?: ReactNode;
  /** Set on every option of a single choice. */
  isSelected?: boolean;
  isDestructive?: boolean;
  /** A rejected promise is reported in a toast. */
  onPress: () => unknown;
}

interface ActionSheetProps {
  title: string;
  message?: string;
  options: readonly ActionSheetOption[];
  /** Must unmount the sheet. Called before the chosen option's `onPress`. */
  onClose: () => void;
}

export function ActionSheet({ title, message, options, onClose }: ActionSheetProps): ReactElement {
  const showError = useErrorToast();
  // The rows remain pressable during the closing animation.
  const hasSelectedRef = useRef(false);

  function selectOption(option: ActionSheetOption): void {
    if (hasSelectedRef.current) return;
    hasSelectedRef.current = true;
    onClose();
    Promise.resolve(option.onPress()).catch(showError);
  }

  return (
    <Sheet title={title} isPadded={false} onClose={onClose}>
      {message !== undefined && (
        <SectionBody isBelowHeader>
          <Text color="onSurfaceVariant">{message}</Text>
        </SectionBody>
      )}
      {options.map((option, index) => (
        <ListRow
          key={index}
          role={option.isSelected === undefined ? 'button' : 'radio'}
          aria-checked={option.isSelected}
          title={option.label}
          titleColor={option.isDestructive ? 'error' : 'onSurface'}
          subtitle={option.description}
          icon={option.icon}
          iconColor={option.isDestructive ? 'error' : 'primary'}
          leading={option.leading}
          trailing={option.isSelected ? <Icon name="checkmark" color="primary" /> : null}
          onPress={() => selectOption(option)}
        />
      ))}
    </Sheet>
  );
}
