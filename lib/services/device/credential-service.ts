import * as SecureStore from 'expo-secure-store';

import type { Credentials, CredentialService } from '@/lib/services/credential-service';

const STORAGE_KEY = 'credentials';

// The default accessibility throws while an iPhone is locked, which is when background sync runs.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const deviceCredentialService: CredentialService = {
  async readCredentials() {
    const json = await SecureStore.getItemAsync(STORAGE_KEY, OPTIONS);
    return json === null ? null : (JSON.parse(json) as Credentials);
  },
  writeCredentials: (credentials) =>
    SecureStore.setItemAsync(STORAGE_KEY, JSON.stringify(credentials), OPTIONS),
  deleteCredentials: () => SecureStore.deleteItemAsync(STORAGE_KEY, OPTIONS),
};
