import { fireEventAsync, screen } from '@testing-library/react-native';

type Name = string | RegExp;

export async function pressByRole(role: string, name: Name) {
  await fireEventAsync.press(await screen.findByRole(role, { name }));
}

export function pressButton(name: Name) {
  return pressByRole('button', name);
}

export function chooseOption(name: Name) {
  return pressByRole('radio', name);
}

export async function fillField(label: Name, text: string) {
  await fireEventAsync.changeText(await screen.findByLabelText(label), text);
}
