import fc from 'fast-check';
import { anySteps } from './steps';
import { testHistories } from './testHistories';

testHistories(
  'after the server is restored from a backup, nothing that a device held is lost',
  fc
    .tuple(anySteps(20), anySteps(30), anySteps(20))
    .map(([before, lost, after]) => [...before, { kind: 'backUp' }, ...lost, { kind: 'restore' }, ...after]),
);
