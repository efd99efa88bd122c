import { randomUUID } from 'expo-crypto';

/** Generates a record id or media key. */
export function generateId(): string {
  return randomUUID();
}
