import { fireEventAsync, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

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

/** Selects `value` in a `SelectField`. On iOS, its wheel is opened first. */
export async function selectPickerValue(label: string, value: string) {
  if (Platform.OS === 'ios') await pressButton(new RegExp(`^${label}: `));
  await fireEventAsync(await screen.findByLabelText(label), 'valueChange', value, 1);
}
