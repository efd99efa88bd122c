import type { Credentials, CredentialService } from '@/lib/services/credential-service';

export class InMemoryCredentialService implements CredentialService {
  constructor(private credentials: Credentials | null = null) {}

  async readCredentials(): Promise<Credentials | null> {
    return this.credentials;
  }

  async writeCredentials(credentials: Credentials): Promise<void> {
    this.credentials = credentials;
  }

  async deleteCredentials(): Promise<void> {
    this.credentials = null;
  }
}
