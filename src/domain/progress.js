/** @import { Milestone, Task } from './types.js' */

/**
 * Progress by milestones if there are any, else by tasks. Only a finished goal shows 100.
 * @param {Milestone[]} milestones
 * @param {Task[]} tasks with one occurrence of each series
 */
export function progressOf(milestones, tasks) {
  const steps = milestones.length > 0 ? milestones : tasks;
  const total = steps.length;
  const done = steps.filter(({ status }) => status === 'done').length;
  const percent = total === 0 ? 0 : Math.min(Math.round((100 * done) / total), done === total ? 100 : 99);
  return { done, total, percent, unit: milestones.length > 0 ? 'milestone' : 'task' };
}

/** @typedef {ReturnType<typeof progressOf>} Progress */
