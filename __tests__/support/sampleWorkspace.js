import { aCheckIn, aGoal, aMilestone, aNote, aTask, dayIn, done, timeIn } from './records.js';

/** A small workspace with something for every section of every screen. */
export function sampleWorkspace() {
  const why = 'I want to feel strong again and finish something hard.';
  const run = aGoal({ priority: 'high', focused: true, targetDate: dayIn(103), why });
  const spanish = aGoal({ title: 'Hold a chat in Spanish', focused: true, targetDate: dayIn(176) });
  const savings = aGoal({ title: 'Six months of savings', targetDate: dayIn(360) });
  const story = aGoal({ title: 'Finish the short story', priority: 'low', updatedAt: timeIn(-19) });
  const milestones = [
    { title: 'Run 5 km without stopping', ...done(-52) },
    { title: 'Run 10 km', ...done(-16) },
    { title: 'Run 16 km', dueDate: dayIn(54) },
    { title: 'Race day', dueDate: dayIn(103) },
  ].map((fields, order) => aMilestone(run, { order, ...fields }));
  const training = { goalId: run.id, milestoneId: milestones[2].id };
  const weekly = { kind: 'weekly', weekdays: [2, 4] };
  const monthly = { kind: 'monthly', dayOfMonth: 8 };
  const moods = [4, 4, 4, 3, 3, 4, 5, 4, 3, 4, 4, 3, 2, 3, 3];
  const energies = [3, 4, 3, 3, 2, 3, 4, 3, 2, 4, 3, 2, 1, 3, 2];
  return [
    ...[run, spanish, savings, story],
    ...milestones,
    aTask({ ...training, title: 'Book a gait analysis', priority: 'high', dueDate: dayIn(-1) }),
    aTask({
      ...training,
      title: 'Easy 5 km run',
      dueDate: dayIn(0),
      recurrence: weekly,
      notes: 'Slow enough to talk.',
    }),
    aTask({ ...training, title: 'Buy running socks', ...done(-1) }),
    aTask({
      goalId: spanish.id,
      title: 'Review 20 flashcards',
      priority: 'low',
      dueDate: dayIn(0),
      recurrence: { kind: 'daily' },
    }),
    aTask({ goalId: spanish.id, title: 'Find a tutor', ...done(-3) }),
    aTask({ goalId: savings.id, title: 'Move 200 to savings', dueDate: dayIn(3), recurrence: monthly }),
    aNote(run, {
      title: 'Training plan',
      body: 'Three runs a week.\nAdd a kilometre to the long one each Sunday.',
    }),
    ...moods.map((mood, index) =>
      aCheckIn({
        date: dayIn(-1 - 2 * index),
        mood,
        energy: energies[index],
        accomplishments: ['Ran before work.', 'Ordered lunch in Spanish.', null][index % 3],
        goalIds: index % 3 === 0 ? [run.id] : [],
      }),
    ),
  ];
}
