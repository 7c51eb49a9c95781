import {createStore} from 'zustand/vanilla';
import {toLocalDate} from '../../domain/dates';
import type {Visit} from '../../domain/types';
import type {LocationPermission} from '../../platform/location/LocationProvider';
import type {PlatformAdapters} from '../../platform/PlatformAdapters';
import type {AccountStore} from '../account/AccountStore';
import type {AccountApi, RegionCheck} from '../api/AccountApi';
import {ApiError} from '../api/ApiError';
import {ignoreServiceError, isServiceError} from '../errors';
import type {SyncService} from '../sync/SyncService';
import {confirmUnlocks} from '../unlocks/unlockChanges';
import {locateDistrict} from './locateDistrict';
import type {
  CheckSource,
  RegionCheckOutcome,
  RegionCheckVerdict,
} from './RegionCheckOutcome';

export const MANUAL_COOLDOWN_SECONDS = 60;

export interface RegionCheckState {
  /** Null until the first read completes. */
  permission: LocationPermission | null;
  /** The source of the check in flight, or null. */
  activeSource: CheckSource | null;
  /** The latest outcome since launch. */
  lastOutcome: RegionCheckOutcome | null;
  /** When the next manual check is allowed, in epoch milliseconds on the app's clock. */
  cooldownEndsAt: number | null;
  /** A district that was just registered, until `acknowledgeNewVisit` is called. */
  newVisit: Visit | null;
}

type RegionAdapters = Pick<PlatformAdapters, 'clock' | 'location' | 'network'>;

/** Runs one region check at a time. No method rejects: every failure is an outcome. */
export class RegionCheckService {
  readonly store = createStore<RegionCheckState>(() => ({
    permission: null,
    activeSource: null,
    lastOutcome: null,
    cooldownEndsAt: null,
    newVisit: null,
  }));
  private activeCheck: Promise<RegionCheckOutcome> | null = null;
  private isPromptRefused = false;

  constructor(
    private readonly account: AccountStore,
    private readonly api: AccountApi,
    private readonly sync: SyncService,
    private readonly adapters: RegionAdapters,
  ) {}

  /** "Check here now". It prompts for the permission if needed, and joins a check in flight. */
  async checkNow(): Promise<RegionCheckOutcome> {
    const outcome = await this.startCheck('manual', async () => {
      if (this.getCooldownSeconds() > 0) {
        return {status: 'rateLimited'};
      }
      const permission = await this.obtainPermission();
      return permission === 'granted'
        ? this.check('manual', true)
        : {status: 'denied'};
    });
    if (outcome.status === 'deferred' || outcome.status === 'failed') {
      // The server may have stored the visit, and the loop's backoff finds out when it is reachable.
      void this.sync.run();
    }
    return outcome;
  }

  /** Shows the system prompt, so call it only from a tap. A grant starts the automatic check if it is due. */
  async requestPermission(): Promise<LocationPermission> {
    const permission = await this.obtainPermission();
    void this.runDueCheck();
    return permission;
  }

  /** Reads the permission, then runs today's automatic check or the deferred manual one. It never prompts. */
  async runDueCheck(): Promise<void> {
    if ((await this.refreshPermission()) !== 'granted') {
      return;
    }
    // An automatic check also fulfils a deferred manual one.
    const source = this.isAutomaticCheckDue() ? 'auto' : 'manual';
    if (source === 'auto' || this.account.state.isRegionCheckDeferred) {
      await this.startCheck(source, () => this.check(source, false));
    }
  }

  /** Runs the check that is waiting for a connection, if there is one. */
  async resumeDeferredCheck(): Promise<void> {
    if (this.store.getState().lastOutcome?.status === 'deferred') {
      await this.runDueCheck();
    }
  }

  acknowledgeNewVisit(): void {
    this.store.setState({newVisit: null});
  }

  /** Returns the whole seconds until the next manual check is allowed. */
  getCooldownSeconds(): number {
    const endsAt = this.store.getState().cooldownEndsAt ?? 0;
    const seconds = Math.ceil((endsAt - this.getNowMs()) / 1000);
    // A longer wait means that the clock was set back; the server still enforces the limit.
    return seconds > 0 && seconds <= MANUAL_COOLDOWN_SECONDS ? seconds : 0;
  }

  private getNowMs(): number {
    return this.adapters.clock.getNow().getTime();
  }

  private isAutomaticCheckDue(): boolean {
    const {confirmedSettings, settings} = this.account.state;
    return (
      confirmedSettings !== null &&
      settings.autoLocation &&
      settings.lastAutoCheckDate !== toLocalDate(this.adapters.clock.getNow())
    );
  }

  private async refreshPermission(): Promise<LocationPermission> {
    const permission = await this.adapters.location.getPermission();
    // Android reports `blocked` only as the answer to a prompt, and `requestable` afterwards.
    this.isPromptRefused &&= permission === 'requestable';
    this.store.setState({
      permission: this.isPromptRefused ? 'blocked' : permission,
    });
    return permission;
  }

  private async obtainPermission(): Promise<LocationPermission> {
    const currentPermission = await this.refreshPermission();
    if (currentPermission !== 'requestable') {
      return currentPermission;
    }
    const permission = await this.adapters.location.requestPermission();
    this.isPromptRefused = permission === 'blocked';
    this.store.setState({permission});
    return permission;
  }

  private startCheck(
    source: CheckSource,
    getVerdict: () => Promise<RegionCheckVerdict>,
  ): Promise<RegionCheckOutcome> {
    this.activeCheck ??= this.runCheck(source, getVerdict);
    return this.activeCheck;
  }

  private async runCheck(
    source: CheckSource,
    getVerdict: () => Promise<RegionCheckVerdict>,
  ): Promise<RegionCheckOutcome> {
    this.store.setState({activeSource: source});
    try {
      const verdict = await getVerdict();
      await this.account
        .commit(state => ({
          documents: {
            isRegionCheckDeferred:
              verdict.status === 'deferred' &&
              (source === 'manual' || state.isRegionCheckDeferred),
          },
        }))
        .catch(ignoreServiceError);
      const outcome = {...verdict, source, checkedAt: this.getNowMs()};
      this.store.setState({lastOutcome: outcome});
      return outcome;
    } finally {
      this.activeCheck = null;
      this.store.setState({activeSource: null});
    }
  }

  private async check(
    source: CheckSource,
    allowDialogs: boolean,
  ): Promise<RegionCheckVerdict> {
    const {clock, location, network} = this.adapters;
    if (!network.isOnline()) {
      return {status: 'deferred'};
    }
    const located = await locateDistrict(location, allowDialogs);
    if (located.status !== 'found') {
      return located;
    }
    const {province, district} = located;
    const checkedOn = toLocalDate(clock.getNow());
    try {
      return await this.sync.runExclusive(() =>
        this.register({province, district, checkedOn}, source),
      );
    } catch (error) {
      return this.toFailureVerdict(error, source);
    }
  }

  private async register(
    check: RegionCheck,
    source: CheckSource,
  ): Promise<RegionCheckVerdict> {
    const {visit, isNew, newUnlocks} = await this.api.checkRegion(
      check,
      source,
    );
    if (source === 'manual') {
      this.startCooldown(MANUAL_COOLDOWN_SECONDS);
    }
    await this.account.commit(state => {
      const {visits, confirmedSettings} = state;
      const isListed = visits.some(({id}) => id === visit.id);
      return {
        documents: {
          ...confirmUnlocks(state, newUnlocks),
          visits: isListed ? visits : [...visits, visit],
          confirmedSettings:
            confirmedSettings && source === 'auto'
              ? {...confirmedSettings, lastAutoCheckDate: check.checkedOn}
              : confirmedSettings,
        },
      };
    });
    if (isNew) {
      this.store.setState({newVisit: visit});
    }
    return {status: isNew ? 'new' : 'visited', visit};
  }

  private toFailureVerdict(
    error: unknown,
    source: CheckSource,
  ): RegionCheckVerdict {
    if (!isServiceError(error)) {
      throw error;
    }
    if (!(error instanceof ApiError) || error.isRefusal) {
      return {status: 'failed', code: error.code};
    }
    if (error.status === 429 && source === 'manual') {
      this.startCooldown(error.retryAfterSeconds ?? MANUAL_COOLDOWN_SECONDS);
      return {status: 'rateLimited'};
    }
    return {status: 'deferred'};
  }

  private startCooldown(seconds: number): void {
    this.store.setState({cooldownEndsAt: this.getNowMs() + seconds * 1000});
  }
}
