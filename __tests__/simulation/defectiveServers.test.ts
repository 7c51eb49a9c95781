import {RecordTable} from '../../dev/memoryServer/RecordTable';
import {runSimulation} from '../../dev/simulation/runSimulation';
import {createMemoryServerUnderTest} from '../../dev/simulation/ServerUnderTest';

jest.setTimeout(300_000);

const MAX_SEED = 100;

/** A repeated create overwrites the record, and with it any later edit. */
class TableWithoutCreateReplayDetection extends RecordTable {
  isCreateReplay(id: string) {
    this.findRecord(id);
    return false;
  }
}

/** A repeated edit conflicts with itself. */
class TableWithoutUpdateReplayDetection extends RecordTable {
  isUpdateReplay() {
    return false;
  }
}

/** A deletion leaves no row. */
class TableWithoutTombstones extends RecordTable {
  deleteRecord(id: string, baseRevision: string) {
    super.deleteRecord(id, baseRevision);
    this.rowsById.delete(id);
  }
}

async function findFirstViolation(Table: typeof RecordTable) {
  for (let seed = 1; seed <= MAX_SEED; seed += 1) {
    const server = createMemoryServerUnderTest({
      createRecordTable: () => new Table(),
    });
    const {violation} = await runSimulation(server, seed);
    if (violation) {
      return violation.invariant;
    }
  }
  return null;
}

describe('the simulation', () => {
  it.each([
    [
      'replay detection for creates',
      TableWithoutCreateReplayDetection,
      /noLoss|noFalseConflict/,
    ],
    [
      'replay detection for edits',
      TableWithoutUpdateReplayDetection,
      /noFalseConflict/,
    ],
    ['tombstones', TableWithoutTombstones, /convergence|noResurrection/],
  ])('fails on a server without %s', async (_, Table, expectedInvariants) => {
    expect(await findFirstViolation(Table)).toMatch(expectedInvariants);
  });
});
