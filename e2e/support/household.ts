import { randomUUID } from 'node:crypto';

import { TIME_ZONE } from '@/e2e/support/environment';
import { registerUser, type TestUser } from '@/e2e/support/users';
import type { WritableCollection } from '@/lib/api/collections';
import type { Role } from '@/lib/api/types';

/** Arranges a household through the real API. */
export class TestHousehold {
  private constructor(
    readonly id: string,
    readonly owner: TestUser,
  ) {}

  static async createHousehold(owner: TestUser, name = 'Burrow') {
    const { id } = await owner.apiClient.createHousehold({
      id: randomUUID(),
      name,
      timeZone: TIME_ZONE,
    });
    return new TestHousehold(id, owner);
  }

  createInvite(role: Role, accessExpiresAt?: string) {
    return this.owner.apiClient.createInvite(this.id, { role, accessExpiresAt });
  }

  async addMember(role: Role, displayName = 'Sam', accessExpiresAt?: string) {
    const user = await registerUser(displayName);
    await user.apiClient.joinHousehold((await this.createInvite(role, accessExpiresAt)).code);
    return user;
  }

  addRecord<Name extends WritableCollection>(
    collection: Name,
    fields: object,
    author = this.owner,
  ) {
    return author.apiClient.createRecord(this.id, collection, { id: randomUUID(), ...fields });
  }

  addRabbit(name = 'Clover') {
    return this.addRecord('rabbits', { name });
  }
}
