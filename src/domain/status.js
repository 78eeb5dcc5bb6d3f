/** @import { Goal, Milestone, Task } from './types.js' */

/**
 * Brings `completedAt` in line with the status. Archiving a completed goal keeps its date.
 * @template {Goal | Milestone | Task} T
 * @param {T} record
 * @param {string} now
 * @returns {T}
 */
export function withCompletionTime(record, now) {
  if (record.status === 'archived') return record;
  const isFinished = record.status === 'done' || record.status === 'completed';
  return { ...record, completedAt: isFinished ? (record.completedAt ?? now) : null };
}

/**
 * Whether reaching 100% should ask "Mark goal complete?".
 * @param {Goal} goal
 */
export const isUnderWay = ({ status }) => status === 'active' || status === 'paused';

/**
 * Whether the Dashboard shows the work of this goal, or work that has no goal.
 * @param {Goal | undefined} goal
 * @param {boolean} focusOnly
 */
export function isOnDashboard(goal, focusOnly) {
  if (!goal) return !focusOnly;
  return goal.status === 'active' && (goal.focused || !focusOnly);
}
