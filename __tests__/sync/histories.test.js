// Three devices, random edits and every kind of failure. docs/architecture.md says how to run more.
import fc from 'fast-check';
import { runHistory } from './simulation/history';
import { anyStep } from './simulation/steps';

const HISTORIES = Number(process.env.HISTORIES ?? 100);
const options = { numRuns: HISTORIES, seed: Number(process.env.SEED ?? 1), includeErrorInReport: true };
const timeout = 120_000 + HISTORIES * 2000;
const anySteps = (maxLength) => fc.array(anyStep, { maxLength, size: 'max' });

beforeAll(() => {
  // The history alone decides when a device syncs, so that a seed always replays the same way.
  jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask', 'hrtime', 'performance'] });
});
afterAll(() => jest.useRealTimers());

test(
  'devices end up equal, and no edit disappears without being shown',
  () => fc.assert(fc.asyncProperty(anySteps(70), runHistory), options),
  timeout,
);

test(
  'after the server is restored from a backup, nothing that a device held is lost',
  () => {
    const withRestore = fc
      .tuple(anySteps(20), anySteps(30), anySteps(20))
      .map(([before, lost, after]) => [
        ...before,
        { kind: 'backUp' },
        ...lost,
        { kind: 'restore' },
        ...after,
      ]);
    return fc.assert(fc.asyncProperty(withRestore, runHistory), options);
  },
  timeout,
);
