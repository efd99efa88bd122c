export interface Credentials {
  userId: string;
  token: string;
}

export interface CredentialService {
  /** Returns null when signed out, and rejects when the store cannot be read. */
  readCredentials(): Promise<Credentials | null>;
  writeCredentials(credentials: Credentials): Promise<void>;
  deleteCredentials(): Promise<void>;
}
