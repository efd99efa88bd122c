import type { Phone } from '@/e2e/support/phone';

export async function openRabbit(phone: Phone, name = 'Clover') {
  await phone.openTab('Rabbits');
  await phone.pressButton(new RegExp(`^${name}`));
}
