// A notice in words.
import { capitalised } from '../../components/records/labels';
import { shortDay, weekdayName } from '../../components/ui/format';
import { noteTitle } from '../../domain/content';
import { selectRecord } from '../../redux/selectors/records';

/** @import { Notice } from '../../domain/notices' */
/** @import { State } from '../../redux/store' */

const ENTITY_NAMES = {
  user: 'Settings',
  goal: 'Goal',
  milestone: 'Milestone',
  task: 'Task',
  checkIn: 'Check-in',
  note: 'Note',
};

/** @type {Partial<Record<string, string>>} The rest are named as they are stored. */
const FIELD_NAMES = {
  why: 'Why it matters',
  targetDate: 'Target date',
  dueDate: 'Due date',
  goalId: 'Goal',
  goalIds: 'Related goals',
  milestoneId: 'Milestone',
  recurrence: 'Repeat',
  weekStart: 'Week starts on',
};

/** @param {import('../../domain/types').Recurrence} rule */
function describeRule(rule) {
  if (rule.kind === 'weekly')
    return `Weekly on ${rule.weekdays.map((day) => weekdayName(day, 'short')).join(', ')}`;
  if (rule.kind === 'monthly') return `Monthly on day ${rule.dayOfMonth}`;
  return rule.kind === 'interval' ? `Every ${rule.intervalDays} days` : 'Daily';
}

/**
 * @param {State} state
 * @param {string} field
 * @param {any} value
 * @returns {string}
 */
function describeValue(state, field, value) {
  if (value == null || value.length === 0) return 'None';
  switch (field) {
    case 'goalId':
      return selectRecord(state, 'goal', value)?.title ?? 'A deleted goal';
    case 'goalIds':
      return value.map((/** @type {string} */ id) => describeValue(state, 'goalId', id)).join(', ');
    case 'milestoneId':
      return selectRecord(state, 'milestone', value)?.title ?? 'A deleted milestone';
    case 'date':
    case 'dueDate':
    case 'targetDate':
      return shortDay(value, state.status.today);
    case 'priority':
    case 'status':
      return capitalised(value);
    case 'recurrence':
      return describeRule(value);
    case 'focused':
      return value ? 'Yes' : 'No';
    case 'order':
      return String(value + 1);
    case 'weekStart':
      return weekdayName(value, 'long');
    default:
      return String(value);
  }
}

/** @param {Notice} notice */
function explain({ cause, error, lost, isGone }) {
  if (cause === 'refused') return `${error} This is what was not saved:`;
  if (cause === 'orphaned') return 'Its goal was deleted. This is what it said:';
  if ('deleted' in lost) return 'It was deleted on one device and changed on another, so it has been kept.';
  return isGone
    ? 'It was deleted. This is what it said:'
    : 'It was changed in two places. These values were replaced:';
}

/**
 * @param {State} state
 * @param {Notice} notice
 */
export function describeNotice(state, notice) {
  const { entity, cause, lost, fields } = notice;
  const record = selectRecord(state, entity, lost.id) ?? lost;
  const name =
    ('body' in record && noteTitle(record)) ||
    ('title' in record && record.title) ||
    ('date' in record && describeValue(state, 'date', record.date));
  return {
    heading: cause === 'refused' ? 'Not accepted by the server' : 'Updated on another device',
    subject: name ? `${ENTITY_NAMES[entity]}: ${name}` : ENTITY_NAMES[entity],
    explanation: explain(notice),
    values: fields.map((field) => ({
      label: FIELD_NAMES[field] ?? capitalised(field),
      text: describeValue(state, field, Reflect.get(lost, field)),
    })),
  };
}
