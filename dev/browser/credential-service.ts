import type { Credentials, CredentialService } from '@/lib/services/credential-service';

const STORAGE_KEY = 'credentials';

export const browserCredentialService: CredentialService = {
  readCredentials: async () =>
    JSON.parse(localStorage.getItem(STORAGE_KEY) ?? 'null') as Credentials | null,
  writeCredentials: async (credentials) =>
    localStorage.setItem(STORAGE_KEY, JSON.stringify(credentials)),
  deleteCredentials: async () => localStorage.removeItem(STORAGE_KEY),
};
