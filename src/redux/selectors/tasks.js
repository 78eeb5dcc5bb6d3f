import { createSelector } from '@reduxjs/toolkit';
import { compareTasks } from '../../domain/ordering';
import { groupsOf, sorter } from './groups';

/** @import { Priority, Task } from '../../domain/types' */
/** @import { State } from '../store' */

/** Sorts after every date. */
export const UNDATED = 'undated';

const sortTasks = sorter(compareTasks);

/** Open tasks for each due date, soonest first. */
export const selectOpenTasksByDay = createSelector(
  groupsOf('task', (task) => task.status === 'open' && (task.dueDate ?? UNDATED)),
  (groups) => [...groups.keys()].sort().map((day) => ({ day, tasks: sortTasks(groups.get(day)) })),
);

/** @typedef {{ sort: 'dueDate' | 'priority', goalId: string | null, priority: Priority | null, overdue: boolean }} TaskView */

export const selectTaskList = createSelector(
  selectOpenTasksByDay,
  (/** @type {State} */ state) => state.status.today,
  (/** @type {State} */ _state, /** @type {TaskView} */ view) => view,
  (days, today, { sort, goalId, priority, overdue }) => {
    /** @type {Task[]} */
    let list = [];
    for (const { day, tasks } of days) if (!overdue || day < today) list.push(...tasks);
    if (goalId) list = list.filter((task) => task.goalId === goalId);
    if (priority) return list.filter((task) => task.priority === priority);
    if (sort === 'dueDate') return list;
    const having = (/** @type {Priority} */ wanted) => list.filter((task) => task.priority === wanted);
    return having('high').concat(having('medium'), having('low'));
  },
);
