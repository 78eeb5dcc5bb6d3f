// What someone does in the app, through the same actions as the screens. Every text is unique,
// and the ledger is told whenever a person knowingly changes or deletes one.
import { deleteGoal } from '../../../src/redux/edits/goals';
import { moveMilestone } from '../../../src/redux/edits/milestones';
import { setWeekStart } from '../../../src/redux/edits/preferences';
import { saveEditor } from '../../../src/redux/edits/saveEditor';
import { deleteTask, setTaskDone, undo } from '../../../src/redux/edits/tasks';
import { remove } from '../../../src/redux/edits/write';
import { aCheckIn, aGoal, aMilestone, aNote, aTask } from '../../support/records';

const TEXT_FIELDS = {
  goal: ['title', 'why'],
  milestone: ['title', 'description'],
  task: ['title', 'notes'],
  note: ['title', 'body'],
  checkIn: ['accomplishments', 'challenges'],
};

export function makeRecord(entity, goal, ledger) {
  const id = ledger.newId();
  const texts = Object.fromEntries(TEXT_FIELDS[entity].map((field) => [field, ledger.newText()]));
  const repeating = { dueDate: '2027-01-01', recurrence: { kind: 'daily' }, seriesId: id };
  return {
    goal: () => aGoal({ id, ...texts }),
    milestone: () => aMilestone(goal, { id, ...texts }),
    task: () => aTask({ id, goalId: goal.id, ...repeating, ...texts }),
    note: () => aNote(goal, { id, ...texts }),
    checkIn: () => aCheckIn({ id, goalIds: [goal.id], ...texts }),
  }[entity]();
}

export function createPerson(device, ledger) {
  let editor = null;
  const choose = (entity, pick) => {
    const records = device.all(entity);
    return records[pick % records.length];
  };

  function save({ entity, opened }, field) {
    const name = TEXT_FIELDS[entity][field % 2];
    ledger.giveUp(opened[name]);
    expect(device.dispatch(saveEditor(entity, opened, { ...opened, [name]: ledger.newText() }))).toBeNull();
  }

  /** Reopening leaves a later occurrence that was edited or completed, in plain sight. */
  function noteReopening(task) {
    const isKept = (other) =>
      other.status === 'done' || other.title !== task.title || other.notes !== task.notes;
    const later = device
      .all('task')
      .filter(({ seriesId, dueDate }) => seriesId === task.seriesId && dueDate > task.dueDate);
    if (later.some(isKept)) ledger.alterSeries(task);
  }

  return {
    create({ entity, pick }) {
      const goal = choose('goal', pick);
      if (goal || entity === 'goal') device.save(makeRecord(entity, goal, ledger));
    },
    edit({ entity, pick, field }) {
      const opened = choose(entity, pick);
      if (opened) save({ entity, opened }, field);
    },
    openEditor({ entity, pick }) {
      editor = { entity, opened: choose(entity, pick) };
    },
    saveEditor({ field }) {
      if (editor?.opened) save(editor, field);
      editor = null;
    },
    remove({ entity, pick }) {
      const record = choose(entity, pick);
      if (!record) return;
      const children = ['milestone', 'task', 'note']
        .flatMap(device.all)
        .filter(({ goalId }) => goalId === record.id);
      for (const doomed of [record, ...children]) {
        ledger.giveUp(doomed);
        ledger.alterSeries(doomed);
      }
      device.dispatch(
        ({ goal: deleteGoal, task: deleteTask }[entity] ?? ((id) => remove(entity, id)))(record.id),
      );
    },
    toggleTask({ pick }) {
      const task = choose('task', pick);
      if (task?.status === 'done') noteReopening(task);
      if (task) device.dispatch(setTaskDone(task.id, task.status === 'open'));
    },
    undo() {
      const offer = device.state().status.undo;
      if (offer?.action === 'completed' && device.get(offer.task)) noteReopening(device.get(offer.task));
      device.dispatch(undo());
    },
    moveMilestone: ({ pick, to }) => device.dispatch(moveMilestone(choose('milestone', pick)?.id, to)),
    setWeekStart: ({ pick }) => device.dispatch(setWeekStart(pick)),
  };
}
