import {parseArgs} from 'node:util';
import {z} from 'zod';
import {startRealServer} from '../realServer/startRealServer';
import {DEFAULT_STEP_COUNT, runSimulation} from './runSimulation';
import {
  createMemoryServerUnderTest,
  createRealServerUnderTest,
  type ServerUnderTest,
} from './ServerUnderTest';

const USAGE =
  'Usage: npm run simulate -- [--server memory|real] [--seeds COUNT] [--first-seed SEED] [--steps COUNT] [--trace]';

const positiveInteger = z.coerce
  .number()
  .int()
  .positive()
  .max(2 ** 30);
const optionsSchema = z.object({
  server: z.enum(['memory', 'real']).default('memory'),
  seeds: positiveInteger.default(100),
  'first-seed': positiveInteger.default(1),
  steps: positiveInteger.default(DEFAULT_STEP_COUNT),
  trace: z.boolean().default(false),
});

type Options = z.infer<typeof optionsSchema>;

function parseOptions(): Options {
  const text = {type: 'string'} as const;
  try {
    const {values} = parseArgs({
      options: {
        server: text,
        seeds: text,
        'first-seed': text,
        steps: text,
        trace: {type: 'boolean'},
      },
    });
    return optionsSchema.parse(values);
  } catch (error) {
    const reason =
      error instanceof z.ZodError ? z.prettifyError(error) : String(error);
    console.error(`${reason}\n${USAGE}`);
    process.exit(2);
  }
}

async function runSeeds(
  options: Options,
  getServer: () => ServerUnderTest,
): Promise<void> {
  const totalCounts = new Map<string, number>();
  let failedCount = 0;
  for (let index = 0; index < options.seeds; index += 1) {
    const seed = options['first-seed'] + index;
    const {violation, trace, eventCounts} = await runSimulation(
      getServer(),
      seed,
      options.steps,
    );
    if (options.trace) {
      console.log(trace.join('\n'));
    }
    if (violation) {
      failedCount += 1;
      console.error(
        `Seed ${seed} violates ${violation.invariant}: ${violation.message}`,
      );
    }
    for (const [name, count] of Object.entries(eventCounts)) {
      totalCounts.set(name, (totalCounts.get(name) ?? 0) + count);
    }
  }
  console.table(Object.fromEntries([...totalCounts].sort()));
  console.log(
    `${options.seeds - failedCount} of ${options.seeds} seeds passed.`,
  );
  process.exitCode = failedCount > 0 ? 1 : 0;
}

async function main(options: Options): Promise<void> {
  if (options.server === 'memory') {
    return runSeeds(options, createMemoryServerUnderTest);
  }
  const realServer = await startRealServer();
  // Stopping the server fails the next request, which ends the run with its database dropped.
  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.once(signal, () => void realServer.stop());
  }
  try {
    const server = createRealServerUnderTest([
      realServer.url,
      await realServer.addProcess(),
    ]);
    await runSeeds(options, () => server);
  } finally {
    await realServer.stop();
  }
}

void main(parseOptions());
