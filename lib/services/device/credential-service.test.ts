import * as SecureStore from 'expo-secure-store';

import { deviceCredentialService } from '@/lib/services/device/credential-service';

jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'afterFirstUnlockThisDeviceOnly',
  getItemAsync: jest.fn(),
  setItemAsync: jest.fn(),
}));

const CREDENTIALS = { userId: 'user', token: 'token' };

it('stores credentials so that a locked phone can read them', async () => {
  await deviceCredentialService.writeCredentials(CREDENTIALS);

  expect(SecureStore.setItemAsync).toHaveBeenCalledWith(
    'credentials',
    JSON.stringify(CREDENTIALS),
    {
      keychainAccessible: 'afterFirstUnlockThisDeviceOnly',
    },
  );
});

it('rejects on a read failure instead of reporting no credentials', async () => {
  jest.mocked(SecureStore.getItemAsync).mockRejectedValue(new Error('Keychain is locked'));

  await expect(deviceCredentialService.readCredentials()).rejects.toThrow('Keychain is locked');
});
