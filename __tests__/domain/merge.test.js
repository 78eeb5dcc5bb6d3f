import fc from 'fast-check';
import { mergeLines } from '../../src/domain/lines';
import { merge } from '../../src/domain/merge';
import { holdClock } from '../support/clock';
import { aCheckIn, aGoal, aNote, aTask, done } from '../support/records';

holdClock();

const merging = (entity, base, ours, theirs, winner = 'ours') =>
  merge(entity, { base, ours: { ...base, ...ours }, theirs: { ...base, ...theirs } }, winner);

test('edits to different fields both hold, and so does a field that this release does not know', () => {
  expect(merging('goal', aGoal(), { title: 'Ours' }, { why: 'Theirs', colour: 'red' })).toMatchObject({
    merged: { title: 'Ours', why: 'Theirs', colour: 'red' },
    clashes: [],
  });
});

test.each([
  ['ours', 'high'],
  ['theirs', 'low'],
])('a field that both changed goes to the winner, %s', (winner, priority) => {
  expect(merging('task', aTask(), { priority: 'high' }, { priority: 'low' }, winner)).toMatchObject({
    merged: { priority },
    clashes: ['priority'],
  });
});

test('two ticks at different times are no clash', () => {
  const theirs = done(-1);
  expect(merging('task', aTask(), done(), theirs)).toMatchObject({ merged: theirs, clashes: [] });
});

test('a goal and its milestone move as one', () => {
  const base = aTask({ goalId: 'a', milestoneId: null });
  expect(merging('task', base, { goalId: 'b' }, { milestoneId: 'a1' })).toMatchObject({
    merged: { goalId: 'b', milestoneId: null },
    clashes: ['goalId', 'milestoneId'],
  });
});

test('a check-in’s goals merge as a set', () => {
  const [kept, removed, ours, theirs] = Array.from({ length: 4 }, () => aGoal().id);
  const base = aCheckIn({ goalIds: [kept, removed] });
  const { merged, clashes } = merging(
    'checkIn',
    base,
    { goalIds: [kept, ours] },
    { goalIds: [theirs, removed, kept] },
  );
  expect([new Set(merged.goalIds), clashes]).toEqual([new Set([kept, ours, theirs]), []]);
});

test('lines that fit apart but not together are a clash', () => {
  const long = 'x'.repeat(15_000);
  const base = aNote(aGoal(), { body: 'a\nb' });
  expect(merging('note', base, { body: `${long}\nb` }, { body: `a\n${long}!` })).toMatchObject({
    merged: { body: `${long}\nb` },
    clashes: ['body'],
  });
});

test.each([
  ['lines far apart', 'a|b|c', 'A|b|c', 'a|b|C', 'A|b|C'],
  ['lines that touch', 'a|b', 'A|b', 'a|B', 'A|B'],
  ['a deletion beside an edit', 'a|b|c', 'b|c', 'a|B|c', 'B|c'],
  ['an insertion beside an edit', 'a|b', 'a|new|b', 'a|B', 'a|new|B'],
  ['two additions at the end', 'a', 'a|ours', 'a|theirs', 'a|theirs|ours'],
  ['two additions on an empty last line', 'a|', 'a|ours', 'a|theirs', 'a|theirs|ours'],
  ['an addition that the other side has too', 'a', 'a|b', 'a|b|c', 'a|b|c'],
  ['one edit made on both sides', 'a|b|c', 'A|b|c', 'A|b|C', 'A|b|C'],
  [
    'words that objects have',
    'constructor|__proto__|x',
    'constructor|y|__proto__|x',
    'constructor|__proto__|z',
    'constructor|y|__proto__|z',
  ],
  ['one line edited twice', 'a|b', 'a|ours', 'a|theirs', null],
  ['a line edited and deleted', 'a|b|c', 'a|c', 'a|B|c', null],
  ['an insertion inside a deletion', 'a|b|c|d', 'a|d', 'a|b|new|c|d', null],
  ['two first texts', '', 'ours', 'theirs', null],
])('merging %s', (_name, ...texts) => {
  const [base, ours, theirs, merged] = texts.map((text) => text?.replaceAll('|', '\n') ?? null);
  expect(mergeLines(base, ours, theirs)).toBe(merged);
});

test('a merge holds every line that either side wrote, and no line from nowhere', () => {
  const lines = (...own) =>
    fc.array(fc.constantFrom('a', 'b', 'c', '', ...own), { minLength: 1, maxLength: 8 });
  const property = fc.property(lines(), lines('o1', 'o2'), lines('t1', 't2'), (base, ours, theirs) => {
    const merged = mergeLines(...[base, ours, theirs].map((text) => text.join('\n')));
    if (!merged) return;
    const written = [...ours, ...theirs];
    expect(merged.split('\n')).toEqual(expect.arrayContaining(written.filter((line) => line.length === 2)));
    expect(written).toEqual(expect.arrayContaining(merged.split('\n')));
  });
  fc.assert(property, { numRuns: 5000 });
});

test('10,000 short, equal lines merge', () => {
  const middle = Array(9990).fill('x').join('\n');
  expect(mergeLines(`a\n${middle}\nz`, `A\n${middle}\nz`, `a\n${middle}\nZ`)).toBe(`A\n${middle}\nZ`);
});
