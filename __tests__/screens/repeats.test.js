import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { nextOccurrence } from '../../src/domain/series';
import {
  atRest,
  choose,
  field,
  isShown,
  onServer,
  openGoal,
  openTab,
  openWith,
  percent,
  pickDate,
  press,
  see,
  setClock,
  setUpApp,
  tap,
  tick,
  type,
  untilIdle,
  world,
} from '../support/app';
import { aDailyTask, aGoal, aMilestone, aTask, dayIn, done } from '../support/records';

setUpApp();

const openRows = () => screen.queryAllByRole('checkbox', { checked: false });

/** Ticks the open occurrence, and waits for the next to take its place. */
async function tickRepeat(finished) {
  fireEvent.press(await atRest(() => screen.findByRole('checkbox', { checked: false })));
  await see(new RegExp(`^${finished} times? in`));
  await waitFor(() => expect(openRows()).toHaveLength(1));
}

test('reopening a repeat takes the next one back, though the finished one has gained a note', async () => {
  await openWith([aDailyTask()]);
  await tick('Easy run');
  await openTab('History');
  await tap('Easy run');
  await type('Notes', 'Felt good');
  await press('Open', 'radio');
  await press('Save');
  await openTab('Tasks');
  await see('Easy run');
  expect([openRows().length, isShown('Tomorrow')]).toEqual([1, false]);
});

test('with the second of three finished repeats deleted, reopening and ticking the first leaves one open', async () => {
  const chain = [aDailyTask({ dueDate: dayIn(-3) })];
  while (chain.length < 4) chain.push(nextOccurrence(chain.at(-1)));
  const [first, second, third, open] = chain.map((task) => ({ ...task, seriesId: chain[0].id }));
  await openWith([
    { ...first, ...done(-3), title: 'First' },
    { ...second, ...done(-2), title: 'Second' },
    { ...third, ...done(-1) },
    open,
  ]);
  await openTab('History');
  await tap('Second');
  await press('Delete task');
  await tap('First');
  await press('Open', 'radio');
  await press('Save');
  await openTab('Tasks');
  await see('First');
  expect(openRows()).toHaveLength(1);
  await tick('First');
  await onServer({ id: first.id, status: 'done', version: 3 });
  await waitFor(async () =>
    expect((await world.account.copies()).filter(({ status }) => status === 'open')).toMatchObject([
      { dueDate: dayIn(0) },
    ]),
  );
});

test('a monthly rule follows the due date until it is set by hand', async () => {
  setClock(2027, 0, 4, 9);
  await openWith();
  await press('New task');
  await press('More options');
  await choose('Repeat', 'Monthly');
  await pickDate('Due date', 2027, 1, 1);
  await see('Next: Mon, Mar 1');
  expect(await field('Day of the month')).toHaveDisplayValue('1');
  await type('Day of the month', '1');
  await pickDate('Due date', 2027, 1, 10);
  await see('Next: Mon, Mar 1');
});

test('a series counts once, in the goal that its open occurrence was moved to', async () => {
  const [goal, other] = [aGoal(), aGoal({ title: 'Other goal' })];
  await openWith([goal, other, aDailyTask({ goalId: goal.id })]);
  await openGoal(goal.title);
  await tickRepeat(1);
  await see('0 of 1 task');
  await see('Tomorrow');
  await tap('Easy run');
  await choose('Goal', other.title);
  await press('Save');
  await see('No steps yet');
  await untilIdle();
  expect([percent(), isShown('Mark goal complete?')]).toEqual([0, false]);
});

test('finishing a milestone says what becomes of its repeat, and the completed goal leaves the Dashboard', async () => {
  const goal = aGoal();
  const milestone = aMilestone(goal);
  await openWith([
    goal,
    milestone,
    aDailyTask({ goalId: goal.id, milestoneId: milestone.id, dueDate: dayIn(-3) }),
  ]);
  await openGoal(goal.title);
  await tick(milestone.title);
  await see(/1 repeating task will carry on under Unassigned/);
  await press('Complete tasks');
  await press('Mark complete');
  await onServer({ status: 'open', dueDate: dayIn(-2), goalId: goal.id, milestoneId: null });
  await press('Back');
  await openTab('Dashboard');
  await see('Nothing needs attention');
});

test('finishing a milestone says when that would count a repeat before its day', async () => {
  const goal = aGoal();
  const milestone = aMilestone(goal);
  await openWith([
    goal,
    milestone,
    aDailyTask({ goalId: goal.id, milestoneId: milestone.id, dueDate: dayIn(1) }),
  ]);
  await openGoal(goal.title);
  await tick(milestone.title);
  await see(/A repeat that is not due yet would count as done today\.$/);
  await press('Complete tasks');
  await onServer({ status: 'done', dueDate: dayIn(1) });
});

test('deleting the last open step asks to complete the goal, and undoing that offers to reopen it', async () => {
  const goal = aGoal();
  await openWith([
    goal,
    aTask({ goalId: goal.id, ...done() }),
    aTask({ goalId: goal.id, title: 'Last step' }),
  ]);
  await openGoal(goal.title);
  await tap('Last step');
  await press('Delete task');
  await press('Mark complete');
  await press('Undo');
  await press('Reopen goal');
  await onServer({ id: goal.id, status: 'active', version: 3 });
});

test('undoing the tick that completed a goal offers to reopen it', async () => {
  const goal = aGoal();
  await openWith([goal, aTask({ goalId: goal.id })]);
  await openGoal(goal.title);
  await tick('Easy run');
  await press('Mark complete');
  await press('Undo');
  await press('Reopen goal');
  await onServer({ id: goal.id, status: 'active', completedAt: null, version: 3 });
});

test('a repeat added to a finished task promises no next one', async () => {
  await openWith([aTask({ dueDate: dayIn(0), ...done() })]);
  await openTab('History');
  await tap('Easy run');
  await choose('Repeat', 'Daily');
  expect(isShown(/^Next: /)).toBe(false);
  await press('Open', 'radio');
  await see(/^Next: /);
});

test('undoing a tick from inside the next occurrence’s editor blames no other device', async () => {
  await openWith([aDailyTask()]);
  await tick('Easy run');
  await see('Tomorrow');
  await untilIdle();
  await tap('Easy run');
  await press('Undo');
  await see('This task has been deleted.');
  await type('Notes', 'For tomorrow');
  await see('This task has been deleted. Saving brings it back.');
  await press('Save');
  await onServer({ notes: 'For tomorrow', dueDate: dayIn(1) });
  expect(isShown('Updated on another device')).toBe(false);
});
