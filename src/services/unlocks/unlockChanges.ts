import type {Unlock} from '../../domain/types';
import type {AccountDocuments} from '../account/accountDocuments';
import type {Outbox} from '../outbox/OutboxEntry';

type UnlockDocuments = Pick<AccountDocuments, 'book' | 'provisionalUnlocks'>;

/** Adds the server's `newUnlocks` to the book and ends their provisional versions. */
export function confirmUnlocks(
  {book, provisionalUnlocks}: UnlockDocuments,
  newUnlocks: Unlock[],
): UnlockDocuments {
  if (!book) {
    // The first book pull brings them.
    return {book, provisionalUnlocks};
  }
  const isUnaffected = ({achievementId}: Unlock): boolean =>
    newUnlocks.every(unlock => unlock.achievementId !== achievementId);
  return {
    book: {
      ...book,
      unlocks: [...book.unlocks.filter(isUnaffected), ...newUnlocks],
    },
    provisionalUnlocks: provisionalUnlocks.filter(({unlock}) =>
      isUnaffected(unlock),
    ),
  };
}

/** Returns the revisions of the creates and updates in `outbox`. */
export function collectRevisions(outbox: Outbox): Set<string> {
  return new Set(
    outbox.flatMap(entry =>
      entry.kind === 'create' || entry.kind === 'update'
        ? [entry.record.revision]
        : [],
    ),
  );
}
