import {
  runSimulation,
  type SimulationResult,
} from '../../dev/simulation/runSimulation';
import {createMemoryServerUnderTest} from '../../dev/simulation/ServerUnderTest';

jest.setTimeout(120_000);

const SEEDS = Array.from({length: 12}, (_, index) => index + 1);

const runSeed = (seed: number, stepCount?: number) =>
  runSimulation(createMemoryServerUnderTest(), seed, stepCount);

describe('three devices on the in-memory server', () => {
  const results: SimulationResult[] = [];

  beforeAll(async () => {
    for (const seed of SEEDS) {
      results.push(await runSeed(seed));
    }
  });

  it.each(SEEDS)('keep every invariant with seed %i', seed => {
    expect(results[SEEDS.indexOf(seed)].violation).toBeNull();
  });

  it('meet every kind of fault and failed write', () => {
    const eventNames = results.flatMap(({eventCounts}) =>
      Object.keys(eventCounts),
    );
    expect(eventNames.map(name => name.split('.')[0])).toEqual(
      expect.arrayContaining([
        'lostRequest',
        'lostResponse',
        'lateRequest',
        'errorStatus',
        'errorAfterCommit',
        'revokeSession',
        'invalidCursor',
        'storageError',
        'killAtWrite',
        'midnight',
        'changeTimeZone',
        'editConflict',
        'deleteConflict',
        'deletedElsewhere',
        'refused',
      ]),
    );
  });

  it('repeat a run exactly from its seed', async () => {
    const {trace} = await runSeed(1, 80);
    expect((await runSeed(1, 80)).trace).toEqual(trace);
  });
});
