import type {SettingsChanges} from '../api/AccountApi';
import type {SyncService} from '../sync/SyncService';
import type {AccountStore} from './AccountStore';

/** The settings that follow the account to other devices. */
export class SettingsService {
  constructor(
    private readonly account: AccountStore,
    private readonly sync: SyncService,
  ) {}

  /** Resolves once `changes` is durable, also offline, and rejects with `StorageError`. */
  async update(changes: Omit<SettingsChanges, 'timezone'>): Promise<void> {
    await this.account.commit(({outbox}) => ({
      outbox: [
        ...outbox,
        {kind: 'settings', sequence: this.account.allocateSequence(), changes},
      ],
    }));
    void this.sync.run();
  }
}
