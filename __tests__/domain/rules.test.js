import { safeParse } from 'valibot';
import { wins } from '../../src/domain/copies';
import { email, newPassword } from '../../src/domain/credentials';
import { progressOf } from '../../src/domain/progress';
import { holdClock } from '../support/clock';
import { aTask, done } from '../support/records';

holdClock();

const steps = (finished, total) =>
  Array.from({ length: total }, (_, index) => aTask(index < finished ? done() : {}));

test.each([
  [0, 0, 0],
  [1, 3, 33],
  [2, 3, 67],
  [299, 300, 99],
  [3, 3, 100],
])('%i of %i steps is %i%%', (finished, total, percent) => {
  expect(progressOf([], steps(finished, total)).percent).toBe(percent);
});

test('milestones, when there are any, decide the progress', () => {
  expect(progressOf(steps(1, 4), steps(5, 5))).toMatchObject({ percent: 25, unit: 'milestone' });
});

test('the higher version wins, then the later time, and a tie keeps the stored copy', () => {
  const stored = { version: 2, updatedAt: '2027-01-05' };
  const rivals = [
    [3, '2020-01-01'],
    [2, '2027-01-06'],
    [2, '2027-01-05'],
    [1, '2030-01-01'],
  ];
  expect(rivals.map(([version, updatedAt]) => wins({ version, updatedAt }, stored))).toEqual([
    true,
    true,
    false,
    false,
  ]);
});

test.each([
  [' Ana+Goals@Example.COM\u00a0', 'ana+goals@example.com'],
  ["o'brien@example.co.uk", "o'brien@example.co.uk"],
  ['Jose\u0301@例え.example', 'josé@例え.example'],
])('the email %j is read as %s', (typed, clean) => {
  expect(safeParse(email, typed)).toMatchObject({ success: true, output: clean });
});

test.each([
  'a@example',
  'a b@example.com',
  'a@example.com,b@example.com',
  'a@example.com\nBcc: b',
  'a\u200b@example.com',
])('the email %j is refused', (typed) => expect(safeParse(email, typed).success).toBe(false));

test('a password counts code points, is normalised and is never trimmed', () => {
  expect(safeParse(newPassword, '🔑'.repeat(9)).success).toBe(false);
  expect(safeParse(newPassword, '🔑'.repeat(256)).success).toBe(true);
  expect(safeParse(newPassword, ' cafe\u0301 noir ').output).toBe(' café noir ');
});
