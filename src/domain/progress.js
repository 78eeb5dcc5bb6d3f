/** @import { Milestone, Task } from './types.js' */

/**
 * Each one-off task, and the latest occurrence of each series.
 * @param {Task[]} tasks
 */
function countedTasks(tasks) {
  /** @type {Map<string, Task>} */
  const latest = new Map();
  for (const task of tasks) {
    const series = task.seriesId ?? task.id;
    const rival = latest.get(series);
    if (!rival || isLater(task, rival)) latest.set(series, task);
  }
  return [...latest.values()];
}

/**
 * An occurrence without a date was taken out of the schedule, so none follows it.
 * @param {Task} task
 * @param {Task} rival
 */
function isLater(task, rival) {
  if (task.dueDate === rival.dueDate) return task.status === 'open';
  return !task.dueDate || (!!rival.dueDate && task.dueDate > rival.dueDate);
}

/**
 * Progress by milestones if there are any, else by tasks. Only a finished goal shows 100.
 * @param {Milestone[]} milestones
 * @param {Task[]} tasks
 */
export function progressOf(milestones, tasks) {
  const steps = milestones.length > 0 ? milestones : countedTasks(tasks);
  const total = steps.length;
  const done = steps.filter(({ status }) => status === 'done').length;
  const percent = total === 0 ? 0 : Math.min(Math.round((100 * done) / total), done === total ? 100 : 99);
  return { done, total, percent, unit: milestones.length > 0 ? 'milestone' : 'task' };
}

/** @typedef {ReturnType<typeof progressOf>} Progress */
