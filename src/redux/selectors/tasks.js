import { createSelector, weakMapMemoize } from '@reduxjs/toolkit';
import { compareTasks } from '../../domain/ordering';
import { groupsOf } from './groups';
import { selectToday } from './records';

/** @import { Priority, Task } from '../../domain/types' */
/** @import { State } from '../store' */

/** Sorts after every date. */
export const UNDATED = 'undated';

const asDay = weakMapMemoize((/** @type {Task[]} */ group) => ({
  day: group[0].dueDate ?? UNDATED,
  tasks: [...group].sort(compareTasks),
}));

const selectOpenByDay = groupsOf('task', (task) => task.status === 'open' && (task.dueDate ?? UNDATED));

/** Open tasks for each due date, soonest first. */
export const selectOpenTasksByDay = createSelector([selectOpenByDay], ({ keys, get }) =>
  keys().map((day) => asDay(get(day))),
);

/** As a filter. */
export const NO_GOAL = 'none';
export const OVERDUE = 'overdue';

/** @typedef {{ sort: 'dueDate' | 'priority', goalId: string | null, priority: Priority | null, overdue: boolean }} TaskView */

/** The open tasks that pass the filters, under a priority, or else under a day, `OVERDUE` or `UNDATED`. */
export const selectTaskList = createSelector(
  selectOpenTasksByDay,
  selectToday,
  (/** @type {State} */ _state, /** @type {TaskView} */ view) => view,
  /** @returns {{ key: string, tasks: Task[] }[]} */
  (days, today, { sort, goalId, priority, overdue }) => {
    const passes = (/** @type {Task} */ task) =>
      (!goalId || (task.goalId ?? NO_GOAL) === goalId) && (!priority || task.priority === priority);
    const groups = [{ key: OVERDUE, tasks: /** @type {Task[]} */ ([]) }];
    for (const { day, tasks } of days) {
      const shown = goalId || priority ? tasks.filter(passes) : tasks;
      if (day < today) groups[0].tasks = groups[0].tasks.concat(shown);
      else if (!overdue) groups.push({ key: day, tasks: shown });
    }
    return (sort === 'dueDate' ? groups : byPriority(groups.flatMap(({ tasks }) => tasks))).filter(
      ({ tasks }) => tasks.length > 0,
    );
  },
);

/** @param {Task[]} all */
const byPriority = (all) =>
  ['high', 'medium', 'low'].map((key) => ({ key, tasks: all.filter(({ priority }) => priority === key) }));
