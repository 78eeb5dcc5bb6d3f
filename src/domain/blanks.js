// What each editor starts from. The stamp is a stand-in until the record is saved.

/** @import { CheckIn, Goal, Milestone, Note, Task } from './types.js' */
/** @typedef {{ id: string, now: string }} Origin */

/** @param {Origin} origin */
const start = ({ id, now }) => ({ id, version: 1, updatedAt: now });

/** @type {(origin: Origin) => Goal} */
export const blankGoal = (origin) => ({
  ...start(origin),
  title: '',
  description: null,
  why: null,
  priority: 'medium',
  status: 'active',
  focused: false,
  targetDate: null,
  completedAt: null,
  createdAt: origin.now,
});

/** @type {(origin: Origin, goalId: string, siblings: Milestone[]) => Milestone} */
export const blankMilestone = (origin, goalId, siblings) => ({
  ...start(origin),
  goalId,
  title: '',
  description: null,
  dueDate: null,
  order: Math.max(-1, ...siblings.map(({ order }) => order)) + 1,
  status: 'open',
  completedAt: null,
});

/** @type {(origin: Origin, start: Pick<Task, 'goalId' | 'milestoneId' | 'dueDate'>) => Task} */
export const blankTask = (origin, { goalId = null, milestoneId = null, dueDate = null }) => ({
  ...start(origin),
  goalId,
  milestoneId,
  title: '',
  notes: null,
  priority: 'medium',
  dueDate,
  status: 'open',
  completedAt: null,
  recurrence: null,
  seriesId: null,
});

/**
 * Mood and energy start outside their scale, so that they have to be chosen.
 * @type {(origin: Origin, date: string) => CheckIn}
 */
export const blankCheckIn = (origin, date) => ({
  ...start(origin),
  date,
  mood: 0,
  energy: 0,
  progress: null,
  accomplishments: null,
  challenges: null,
  goalIds: [],
  createdAt: origin.now,
});

/** @type {(origin: Origin, goalId: string) => Note} */
export const blankNote = (origin, goalId) => ({ ...start(origin), goalId, title: '', body: '' });
