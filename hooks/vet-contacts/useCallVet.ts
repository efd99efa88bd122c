import { openURL } from 'expo-linking';

import { useConfirm } from '@/hooks/ui/useConfirm';
import { useCopyText } from '@/hooks/useCopyText';
import type { VetContact } from '@/lib/api/types';
import { parsePhoneNumber } from '@/lib/vet-contacts/phone-number';

/** Returns a function that opens the dialer, or shows the number when the device cannot dial it. */
export function useCallVet(): (contact: VetContact) => void {
  const confirm = useConfirm();
  const copyText = useCopyText('Number copied');

  async function showNumber({ name, phone }: VetContact): Promise<void> {
    const shouldCopy = await confirm({
      title: `Dial ${phone}`,
      message: `The call didn’t start. You can reach ${name} at this number from any phone.`,
      confirmLabel: 'Copy number',
      cancelLabel: 'Close',
    });
    if (shouldCopy) copyText(phone);
  }

  return (contact) => {
    const { dialUrl } = parsePhoneNumber(contact.phone);
    if (dialUrl) openURL(dialUrl).catch(() => showNumber(contact));
    else void showNumber(contact);
  };
}
