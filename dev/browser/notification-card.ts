import { lightColors } from '@/constants/colors';
import { NOTIFICATION_ACTION_SETS } from '@/constants/notifications';
import type { NotificationRequest, NotificationResponse } from '@/lib/notifications/types';

interface CardHandlers {
  onAction(action: NotificationResponse['action']): void;
  onDismiss(): void;
}

const BUTTON_STYLE = `min-height: 44px; padding: 0 14px; border: 0; background: none; cursor: pointer;
  font: inherit; color: inherit;`;

const STYLES = {
  tray: `position: fixed; top: 0; right: 0; z-index: 9999; display: grid; gap: 8px; padding: 8px;
    box-sizing: border-box; width: min(100%, 390px); max-height: 40vh; overflow-y: auto;
    pointer-events: none;`,
  card: `display: grid; grid-template-columns: 1fr auto; align-items: start; border-radius: 16px;
    font: 14px/1.4 system-ui, sans-serif; color: ${lightColors.onSurface}; pointer-events: auto;
    background: ${lightColors.surface}; box-shadow: 0 1px 6px ${lightColors.backdrop};`,
  content: `${BUTTON_STYLE} padding: 12px 14px; text-align: left; white-space: pre-line;
    overflow-wrap: anywhere;`,
  action: `${BUTTON_STYLE} font-weight: 600; color: ${lightColors.primary};`,
};

function createElement(
  tagName: string,
  style: string,
  ...children: (Node | string)[]
): HTMLElement {
  const element = document.createElement(tagName);
  element.style.cssText = style;
  element.append(...children);
  return element;
}

function createButton(
  style: string,
  onClick: () => void,
  ...children: (Node | string)[]
): HTMLElement {
  const button = createElement('button', style, ...children);
  button.addEventListener('click', onClick);
  return button;
}

export function createNotificationTray(): HTMLElement {
  const tray = createElement('section', STYLES.tray);
  tray.ariaLabel = 'Phone notifications';
  tray.ariaLive = 'polite';
  return tray;
}

export function createNotificationCard(
  { title, body, actionSet }: NotificationRequest,
  { onAction, onDismiss }: CardHandlers,
): HTMLElement {
  const heading = createElement('strong', 'display: block', title);
  const content = createButton(STYLES.content, () => onAction('open'), heading, body);
  const dismissButton = createButton(BUTTON_STYLE, onDismiss, '✕');
  dismissButton.ariaLabel = 'Dismiss notification';
  const actionButtons = (actionSet ? NOTIFICATION_ACTION_SETS[actionSet] : []).map(
    ({ action, label }) => createButton(STYLES.action, () => onAction(action), label),
  );
  const actionRow = createElement('div', 'grid-column: 1 / -1', ...actionButtons);
  const card = createElement('article', STYLES.card, content, dismissButton, actionRow);
  card.ariaLabel = title;
  return card;
}
