import { act, screen, waitFor } from '@testing-library/react-native';
import {
  arrived,
  choose,
  control,
  hasButton,
  onServer,
  openTab,
  openWith,
  picker,
  press,
  pressBack,
  see,
  setUpApp,
  tap,
  tick,
  type,
  world,
} from '../support/app';
import { aGoal, aMilestone, aTask, editOf } from '../support/records';

setUpApp();

const runs = () => aTask({ dueDate: '2026-12-23', recurrence: { kind: 'weekly', weekdays: [1, 3, 6] } });
const serverHas = (expected) =>
  waitFor(async () => {
    const tasks = (await world.account.copies()).filter((copy) => 'recurrence' in copy);
    expect(tasks.map(({ status, dueDate }) => `${status} ${dueDate}`).sort()).toEqual(expected);
  });
const swipe = () =>
  act(
    () =>
      void screen
        .getAllByRole('button')
        .find(({ props }) => props.accessibilityActions?.length)
        .props.onAccessibilityAction({ nativeEvent: { actionName: 'Delete' } }),
  );

test.each([
  ['Today', '2027-01-05'],
  ['Tomorrow', '2027-01-06'],
  ['Next week', '2027-01-11'],
  ['No date', null],
])('two taps move a task to %s, and Undo moves it back', async (option, dueDate) => {
  await openWith([aTask({ dueDate: '2027-01-02' })]);
  await press('Reschedule Easy run');
  await press(option);
  await onServer({ dueDate });
  await press('Undo');
  await onServer({ dueDate: '2027-01-02', version: 3 });
});

test('a picked date moves a repeat once it is settled on, and leaves its rule', async () => {
  const task = runs();
  await openWith([task]);
  await press('Reschedule Easy run');
  await control('button', 'Pick a date');
  expect(hasButton('No date')).toBe(false);
  await press('Pick a date');
  for (const date of [5, 7]) act(() => picker().onValueChange({}, new Date(2027, 1, date, 12)));
  await press('Use this date');
  await onServer({ dueDate: '2027-02-07', recurrence: task.recurrence, version: 2 });
});

test('Skip and Catch up say where a repeat goes, and complete nothing', async () => {
  await openWith([runs()]);
  await press('Reschedule Easy run');
  await see('Every Mon, Wed and Sat · Due Wed, Dec 23, 2026');
  await see('Skips 6 · Next is tomorrow');
  await press('Skip this one');
  await serverHas(['open 2026-12-26']);
  await press('Reschedule Easy run');
  await press('Catch up');
  await serverHas(['open 2027-01-06']);
  await press('Reschedule Easy run');
  await control('button', 'Skip this one');
  expect(hasButton('Catch up')).toBe(false);
  expect(pressBack()).toBe(true);
  await waitFor(() => expect(hasButton('Skip this one')).toBe(false));
});

test('a late tick counts from the due date, and its bar offers to catch up', async () => {
  await openWith([runs()]);
  await tick('Easy run');
  await serverHas(['done 2026-12-23', 'open 2026-12-26']);
  await press('Catch up');
  await serverHas(['done 2026-12-23', 'open 2027-01-06']);
});

test('the bar’s Catch up goes to the first scheduled day from today on, as the sheet’s does', async () => {
  await openWith([aTask({ dueDate: '2026-12-22', recurrence: { kind: 'daily' } })]);
  await tick('Easy run');
  await press('Catch up');
  await see('Caught up to today: Easy run');
  await serverHas(['done 2026-12-22', 'open 2027-01-05']);
});

test('after ten days ill, two taps clear Overdue with no false completion, and one Undo brings it back', async () => {
  const [goal, paused] = [aGoal(), aGoal({ title: 'Later', status: 'paused' })];
  const oneOffs = Array.from({ length: 34 }, (_, index) =>
    aTask({ title: `Task ${index}`, dueDate: '2026-12-28' }),
  );
  const daily = aTask({ title: 'Flashcards', dueDate: '2026-12-26', recurrence: { kind: 'daily' } });
  const late = aMilestone(goal, { title: 'Run 16 km', dueDate: '2027-01-02' });
  await openWith([
    goal,
    paused,
    late,
    runs(),
    daily,
    aTask({ goalId: paused.id, dueDate: '2026-12-01' }),
    ...oneOffs,
  ]);
  await see('Show 34 more');
  await press('Reschedule');
  await see('Move 36 overdue tasks');
  await see(/^Repeats skip what was missed/);
  await press('Today');
  await see('Moved 36 tasks, 1 repeat to a later day');
  await serverHas(['open 2026-12-01', ...Array(35).fill('open 2027-01-05'), 'open 2027-01-06']);
  await see('Run 16 km');
  await press('Undo');
  await serverHas([
    'open 2026-12-01',
    'open 2026-12-23',
    'open 2026-12-26',
    ...Array(34).fill('open 2026-12-28'),
  ]);
});

test('what another device finishes or moves while the sheet is open is left alone', async () => {
  const tasks = ['One', 'Two', 'Three', 'Four'].map((title) => aTask({ title, dueDate: '2027-01-02' }));
  await openWith(tasks);
  await press('Reschedule');
  await world.account.push([
    editOf(tasks[0], { status: 'done' }),
    editOf(tasks[1], { dueDate: '2027-03-01' }),
  ]);
  await see('Move 2 overdue tasks');
  await press('Tomorrow');
  await serverHas(['done 2027-01-02', 'open 2027-01-06', 'open 2027-01-06', 'open 2027-03-01']);
});

test('deleting a repeat asks whether to skip this one or end it', async () => {
  await openWith([runs()]);
  await tap('Easy run');
  await type('Notes', 'Typed first');
  await press('Delete task');
  await press('Skip this one');
  await onServer({ dueDate: '2026-12-26', notes: 'Typed first' });

  await openTab('Tasks');
  await see('Easy run');
  swipe();
  await press('Cancel');
  swipe();
  await press('End the repeat');
  await onServer({ deleted: true });
});

test('ending a repeat by swipe keeps, in a notice, what arrived during the question', async () => {
  const task = runs();
  await openWith([task]);
  await openTab('Tasks');
  await see('Easy run');
  swipe();
  await see('Skip this one, or end it?');
  await world.account.push([editOf(task, { notes: 'Unseen words' })]);
  await arrived('Unseen words');
  await press('End the repeat');
  await tap('Review 1');
  await see('Unseen words');
});

test('the editor sets repeats by weeks, by years and from completion', async () => {
  await openWith([aTask({ dueDate: '2027-01-02' })]);
  await tap('Easy run');
  await choose('Repeat', 'Weekly');
  await type('Every how many weeks', '2');
  await press('Tomorrow', 'radio');
  await see('Next: Wed, Jan 20');
  await choose('Repeat', 'Yearly');
  await see('Next: Thu, Jan 6, 2028');
  await press('Save');
  await onServer({ recurrence: { kind: 'monthly', dayOfMonth: 6, every: 12 } });

  await tap('Easy run');
  await choose('Repeat', 'Every N days');
  await type('Days between', '3');
  await press('Count from completion', 'switch');
  await press('Save');
  await tick('Easy run');
  await serverHas(['done 2027-01-06', 'open 2027-01-08']);
});
