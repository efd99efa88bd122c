import { isEqual, keyBy } from 'es-toolkit';

import { SECOND_MS } from '@/constants/durations';
import type { Account, ArticleNote, HouseholdSummary } from '@/lib/api/types';
import type { AccountStorage } from '@/lib/cache/account-storage';
import type { LocalRecord } from '@/lib/sync/types';
import type { WriteQueue } from '@/lib/sync/write-queue';
import type { Clock } from '@/lib/time/clock';

const STORAGE_KEY = 'account';
// Smaller differences are network jitter, and not worth a storage write per request.
const CLOCK_OFFSET_TOLERANCE_MS = SECOND_MS;

interface StoredAccount {
  formatVersion: number;
  account: Account | null;
  articleNotes: ArticleNote[];
  /** The server's clock minus the device's. */
  clockOffsetMs: number;
}

function getExpiry({ accessExpiresAt }: HouseholdSummary): number {
  return accessExpiresAt ? Date.parse(accessExpiresAt) : Infinity;
}

/** The cached `/me` response, article notes and clock offset. */
export class LocalAccount {
  private stored: StoredAccount = {
    formatVersion: 1,
    account: null,
    articleNotes: [],
    clockOffsetMs: 0,
  };

  constructor(
    private readonly storage: AccountStorage,
    private readonly queue: WriteQueue,
    private readonly clock: Clock,
    private readonly onChange: (changes: Partial<StoredAccount>) => void,
  ) {}

  async loadValues(): Promise<void> {
    const [stored] = await this.storage.readValues<StoredAccount>([STORAGE_KEY]);
    this.stored = stored ?? this.stored;
  }

  async saveValues(changes: Partial<StoredAccount>): Promise<void> {
    const stored = { ...this.stored, ...changes };
    if (isEqual(stored, this.stored)) return;
    await this.storage.writeValue(STORAGE_KEY, stored);
    this.stored = stored;
    this.onChange(changes);
  }

  /** Returns the account with pending changes applied and expired households removed. */
  getAccount(): Account | null {
    if (!this.stored.account) return null;
    const account = { ...this.stored.account, households: this.listAccessibleHouseholds() };
    for (const write of this.queue.listPendingWrites()) {
      if (write.kind === 'updateAccount') Object.assign(account, write.changes);
    }
    return account;
  }

  /** Includes households whose access has expired, since the server may have extended it. */
  listHouseholdIds(): string[] {
    return this.stored.account?.households.map(({ id }) => id) ?? [];
  }

  listAccessibleHouseholdIds(): string[] {
    return this.listAccessibleHouseholds().map(({ id }) => id);
  }

  canAccessHousehold(householdId: string): boolean {
    return this.listAccessibleHouseholdIds().includes(householdId);
  }

  /** Returns Infinity when no accessible household has an end date. */
  getNextExpiryDelayMs(): number {
    return Math.min(...this.listAccessibleHouseholds().map(getExpiry)) - this.getServerTime();
  }

  updateHousehold(householdId: string, changes: Partial<HouseholdSummary>): Promise<void> {
    return this.saveHouseholds((households) =>
      households.map((household) =>
        household.id === householdId ? { ...household, ...changes } : household,
      ),
    );
  }

  removeHousehold(householdId: string): Promise<void> {
    return this.saveHouseholds((households) => households.filter(({ id }) => id !== householdId));
  }

  listArticleNotes(): LocalRecord<ArticleNote>[] {
    const storedNotes = this.stored.articleNotes.map((note) => ({ ...note, isPending: false }));
    const pendingNotes = this.queue
      .listPendingWrites()
      .flatMap((write) =>
        write.kind === 'saveArticleNote' ? { ...write.note, isPending: true } : [],
      );
    return Object.values(keyBy([...storedNotes, ...pendingNotes], (note) => note.articleId));
  }

  saveArticleNote(note: ArticleNote): Promise<void> {
    const otherNotes = this.stored.articleNotes.filter(
      ({ articleId }) => articleId !== note.articleId,
    );
    return this.saveValues({ articleNotes: [...otherNotes, note] });
  }

  /** Returns the device's time corrected by the last measured offset. */
  getServerTime(): number {
    return this.clock.now() + this.stored.clockOffsetMs;
  }

  async saveClockOffset(clockOffsetMs: number): Promise<void> {
    if (Math.abs(clockOffsetMs - this.stored.clockOffsetMs) > CLOCK_OFFSET_TOLERANCE_MS) {
      await this.saveValues({ clockOffsetMs });
    }
  }

  private listAccessibleHouseholds(): HouseholdSummary[] {
    const serverTime = this.getServerTime();
    return (
      this.stored.account?.households.filter((household) => getExpiry(household) > serverTime) ?? []
    );
  }

  private async saveHouseholds(
    update: (households: HouseholdSummary[]) => HouseholdSummary[],
  ): Promise<void> {
    const { account } = this.stored;
    if (account)
      await this.saveValues({ account: { ...account, households: update(account.households) } });
  }
}
