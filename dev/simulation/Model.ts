import type {RecordFields} from '../../src/domain/types';

const TITLE_PREFIX = '기록';

/** Returns a number that is greater for a version that was typed later. */
export function getTitleNumber(title: string): number {
  return Number(title.slice(TITLE_PREFIX.length));
}

/** One decision of the user about one record. Titles are unique, so a title identifies a version. */
export interface Choice {
  deviceName: string;
  /** A device between two sign-outs. */
  installation: string;
  /** `unknown` until the app answers, which it never does if it is killed first. */
  outcome: 'unknown' | 'stored' | 'rejected';
  /** Absent for a new record. */
  recordId?: string;
  /** The version that the user asks to keep. */
  savedFields?: RecordFields;
  /** The version on screen that the user replaces, deletes or discards. */
  releasedTitle?: string;
  isDelete?: boolean;
  isSavedAsNew?: boolean;
}

/**
 * What the user did and saw, and therefore what may and must exist. It shares no
 * code with the sync engine or either server, and knows nothing of revisions.
 */
export class Model {
  readonly choices: Choice[] = [];
  /** `unlockedAt` by achievement ID, as first confirmed on any device. */
  readonly confirmedUnlocks = new Map<string, string>();
  readonly confirmedVisitIds = new Set<string>();
  private titleCount = 0;

  createTitle(): string {
    this.titleCount += 1;
    return TITLE_PREFIX + this.titleCount;
  }

  /** Returns the fields of `title`, unless the user never saved it or was told that the save failed. */
  findSavedFields(title: string): RecordFields | undefined {
    return this.listPossibleChoices().find(
      ({savedFields}) => savedFields?.title === title,
    )?.savedFields;
  }

  /** Returns the titles that the app reported as saved and the user has not released since. */
  listRequiredTitles(): string[] {
    const titles = new Set<string>();
    for (const {
      outcome,
      releasedTitle,
      savedFields,
    } of this.listPossibleChoices()) {
      titles.delete(releasedTitle ?? '');
      if (savedFields && outcome === 'stored') {
        titles.add(savedFields.title);
      }
    }
    return [...titles];
  }

  /** Returns the IDs for which some installation's last choice is a stored delete. */
  listDeletedIds(): string[] {
    const lastChoices = new Map(
      this.listPossibleChoices().map(choice => [
        `${choice.installation} ${choice.recordId}`,
        choice,
      ]),
    );
    return [...lastChoices.values()]
      .filter(({isDelete, outcome}) => isDelete && outcome === 'stored')
      .flatMap(({recordId}) => recordId ?? []);
  }

  isReleasedOn(deviceName: string, title: string): boolean {
    return this.listPossibleChoices().some(
      choice =>
        choice.deviceName === deviceName && choice.releasedTitle === title,
    );
  }

  isSavedAsNew(title: string): boolean {
    return this.listPossibleChoices().some(
      choice => choice.isSavedAsNew && choice.savedFields?.title === title,
    );
  }

  hasOtherWriter(recordId: string, installation: string): boolean {
    return this.listPossibleChoices().some(
      choice =>
        choice.recordId === recordId && choice.installation !== installation,
    );
  }

  /** Returns the choices that took effect or may have. */
  listPossibleChoices(): Choice[] {
    return this.choices.filter(({outcome}) => outcome !== 'rejected');
  }
}
