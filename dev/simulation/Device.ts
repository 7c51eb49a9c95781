import {toLocalDate} from '../../src/domain/dates';
import type {LifeRecord, LocalDate} from '../../src/domain/types';
import type {Account} from '../../src/services/account/Account';
import {isServiceError} from '../../src/services/errors';
import {
  createFakeAdapters,
  type FakeAdapters,
} from '../fakes/createFakeAdapters';
import {createUuid} from '../fakes/createUuid';
import {FakeClock} from '../fakes/FakeClock';
import {AppProcess} from './AppProcess';
import {InstallationObserver} from './InstallationObserver';
import type {Choice} from './Model';
import type {World} from './World';

/** The world's time in the device's zone. `offsetMs` is the device's clock error. */
class WorldClock extends FakeClock {
  constructor(private readonly world: World) {
    super();
  }

  protected override getBaseEpochMs(): number {
    return this.world.getEpochMs();
  }
}

/** A phone: its storage and settings outlive the app's process. */
export class Device {
  readonly adapters: FakeAdapters;
  process!: AppProcess;
  /** The record as it was when the user opened its form, or null when no form is open. */
  openRecord: LifeRecord | null = null;
  /** True while the user waits for the app to answer an action. */
  isBusy = false;
  /** Set from a sign-out until the next account opens, because a sign-out erases what the device has shown. */
  isErased = false;
  private observer!: InstallationObserver;
  private installationCount = 0;

  constructor(
    readonly name: string,
    readonly world: World,
  ) {
    this.adapters = {
      ...createFakeAdapters(),
      clock: new WorldClock(world),
      createUuid: () => createUuid(world.random.getFraction),
    };
    this.adapters.location.permission = 'granted';
    this.beginInstallation();
    this.launchApp();
  }

  /** Null while the app is dead or signed out. */
  get account(): Account | null {
    const {isAlive, services} = this.process;
    return (isAlive && services.session.signedIn?.account) || null;
  }

  getToday(): LocalDate {
    return toLocalDate(this.adapters.clock.getNow());
  }

  logEvent(eventName: string, detail?: string): void {
    this.world.logEvent(this.name, eventName, detail);
  }

  /** Kills the running process, if any, and starts another on the same storage. */
  launchApp(): void {
    const previousProcess: AppProcess | undefined = this.process;
    previousProcess?.kill();
    this.process = new AppProcess(this.world, this.name, this.adapters);
    this.process.network.setOnline(previousProcess?.isOnline() ?? true);
    const {services} = this.process;
    let observedAccount: Account | null = null;
    services.session.store.subscribe(() => {
      if (this.account !== observedAccount) {
        observedAccount = this.account;
        this.openRecord = null;
        if (observedAccount) {
          this.observeAccount(observedAccount);
        }
      }
    });
    this.runAction(() => services.start());
  }

  /** Starts `action` without waiting for it, and gives the model `choices` with the app's answer. */
  runAction(
    action: () => Promise<unknown>,
    choices: Omit<Choice, 'deviceName' | 'installation' | 'outcome'>[] = [],
  ): void {
    const loggedChoices: Choice[] = choices.map(choice => ({
      ...choice,
      deviceName: this.name,
      installation: this.observer.name,
      outcome: 'unknown',
    }));
    this.world.model.choices.push(...loggedChoices);
    const {process} = this;
    const finishAction = (outcome: Choice['outcome']): void => {
      loggedChoices.forEach(choice => (choice.outcome = outcome));
      if (process === this.process) {
        this.isBusy = false;
      }
    };
    this.isBusy = true;
    action().then(
      () => finishAction('stored'),
      (error: unknown) => {
        if (!isServiceError(error)) {
          throw error;
        }
        this.logEvent('actionRejected', error.code);
        finishAction('rejected');
      },
    );
  }

  private observeAccount(account: Account): void {
    if (this.isErased) {
      this.beginInstallation();
    }
    this.observer.observeAccount(account);
  }

  private beginInstallation(): void {
    this.isErased = false;
    this.installationCount += 1;
    const name = `${this.name}#${this.installationCount}`;
    this.observer = new InstallationObserver(name, this.world);
    this.adapters.notifier.shownNotifications.length = 0;
  }
}
