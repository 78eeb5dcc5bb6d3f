import { addDays } from './days.js';
import { momentOn } from './localTime.js';

/** @typedef {'morning' | 'evening'} ReminderKind */
/** @typedef {{ id: string, kind: ReminderKind, at: number, title: string, body: string }} Reminder */

/** Two a day stay well under the 64 that iOS keeps. */
const PLANNED_DAYS = 14;

const CHECK_IN = { title: 'How was today?', body: 'Take a moment to check in.' };

/**
 * @param {string[]} dueDays
 * @param {string} day
 */
function countOn(dueDays, day) {
  const due = dueDays.filter((dueDay) => dueDay === day).length;
  const overdue = dueDays.filter((dueDay) => dueDay < day).length;
  const body = [due && `${due} due today`, overdue && `${overdue} overdue`].filter(Boolean).join(', ');
  return body ? { title: 'Your day', body } : null;
}

/**
 * The reminders still to come, each as it will be true on its day if nothing changes before then.
 * @param {object} facts
 * @param {Record<ReminderKind, string | null>} facts.times
 * @param {string} facts.today
 * @param {number} facts.now
 * @param {string[]} facts.dueDays one for each open step that has a date
 * @param {(day: string) => boolean} facts.hasCheckIn
 */
export function planReminders({ times, today, now, dueDays, hasCheckIn }) {
  /** @type {Reminder[]} */
  const plan = [];
  for (let offset = 0; offset < PLANNED_DAYS; offset++) {
    const day = addDays(today, offset);
    for (const kind of /** @type {const} */ (['morning', 'evening'])) {
      const time = times[kind];
      const words = kind === 'morning' ? countOn(dueDays, day) : !hasCheckIn(day) && CHECK_IN;
      if (time && words)
        plan.push({ id: `${kind}/${day}`, kind, at: momentOn(day, time).getTime(), ...words });
    }
  }
  return plan.filter(({ at }) => at > now);
}
