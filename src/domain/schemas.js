// The shape of every record, declared once for the editors and the server.
// Messages are written to stand beside a form field.
import * as v from 'valibot';
import { isDay } from './days.js';
import { fitsIn, LIMITS } from './limits.js';

export const PRIORITIES = /** @type {const} */ (['low', 'medium', 'high']);
export const GOAL_STATUSES = /** @type {const} */ (['active', 'paused', 'completed', 'archived']);

/** @param {number} max */
const textUpTo = (max) =>
  v.pipe(
    v.string('Expected text.'),
    v.check((value) => fitsIn(value, max), `Use at most ${max.toLocaleString('en')} characters.`),
  );

/** @param {number} max */
const titleUpTo = (max) => v.pipe(textUpTo(max), v.regex(/\S/, 'Enter a title.'));

/**
 * @param {number} min
 * @param {number} max
 */
function wholeNumber(min, max, message = `Enter a whole number from ${min} to ${max}.`) {
  return v.pipe(
    v.number(message),
    v.check((value) => Number.isInteger(value) && value >= min && value <= max, message),
  );
}

/**
 * @template {readonly string[]} const Options
 * @param {Options} options
 */
const oneOf = (options) => v.picklist(options, `Expected one of ${options.join(', ')}.`);

const A_DAY = 'Enter a real date.';
const A_TIME = 'Expected a UTC time such as 2027-01-05T09:30:00.000Z.';
const TIME_OF_DAY = /^.{10}T([01]\d|2[0-3]):[0-5]\d:[0-5]\d\.\d{3}Z$/;

export const uuid = v.pipe(v.string('Expected a UUID.'), v.uuid('Expected a UUID.'));
export const time = v.pipe(
  v.string(A_TIME),
  v.check((value) => TIME_OF_DAY.test(value) && isDay(value.slice(0, 10)), A_TIME),
);
const day = v.pipe(v.string(A_DAY), v.check(isDay, A_DAY));
const longText = v.nullish(textUpTo(LIMITS.text));
const rating = wholeNumber(1, 5, 'Choose from 1 to 5.');
const stepStatus = oneOf(['open', 'done']);

/** What tells one copy of a record from another. */
export const stampEntries = { version: wholeNumber(1, Number.MAX_SAFE_INTEGER), updatedAt: time };
const common = { id: uuid, userId: v.nullish(v.string('Expected text.')), ...stampEntries };
const REQUIRED = 'This is required.';

export const recurrence = v.variant(
  'kind',
  [
    v.object({ kind: v.literal('daily') }, REQUIRED),
    v.object(
      {
        kind: v.literal('weekly'),
        weekdays: v.pipe(
          v.array(wholeNumber(0, 6), 'Expected a list of weekdays.'),
          v.nonEmpty('Choose at least one weekday.'),
          v.maxLength(7, 'Choose at most seven weekdays.'),
        ),
      },
      REQUIRED,
    ),
    v.object({ kind: v.literal('monthly'), dayOfMonth: wholeNumber(1, 31) }, REQUIRED),
    v.object({ kind: v.literal('interval'), intervalDays: wholeNumber(1, LIMITS.intervalDays) }, REQUIRED),
  ],
  'Expected a kind of daily, weekly, monthly or interval.',
);

const goal = v.object(
  {
    ...common,
    title: titleUpTo(LIMITS.goalTitle),
    description: longText,
    why: longText,
    priority: oneOf(PRIORITIES),
    status: oneOf(GOAL_STATUSES),
    focused: v.boolean('Expected true or false.'),
    targetDate: v.nullish(day),
    completedAt: v.nullish(time),
    createdAt: time,
  },
  REQUIRED,
);

const milestone = v.object(
  {
    ...common,
    goalId: uuid,
    title: titleUpTo(LIMITS.title),
    description: longText,
    dueDate: v.nullish(day),
    order: v.pipe(v.number('Expected a whole number.'), v.safeInteger('Expected a whole number.')),
    status: stepStatus,
    completedAt: v.nullish(time),
  },
  REQUIRED,
);

const task = v.pipe(
  v.object(
    {
      ...common,
      goalId: v.nullish(uuid),
      milestoneId: v.nullish(uuid),
      title: titleUpTo(LIMITS.title),
      notes: longText,
      priority: oneOf(PRIORITIES),
      dueDate: v.nullish(day),
      status: stepStatus,
      completedAt: v.nullish(time),
      recurrence: v.nullish(recurrence),
      seriesId: v.nullish(uuid),
    },
    REQUIRED,
  ),
  v.forward(
    v.check((input) => !input.recurrence || Boolean(input.dueDate), 'A repeating task needs a due date.'),
    ['dueDate'],
  ),
);

const checkIn = v.object(
  {
    ...common,
    date: day,
    mood: rating,
    energy: rating,
    progress: v.nullish(rating),
    accomplishments: longText,
    challenges: longText,
    goalIds: v.pipe(
      v.array(uuid, 'Expected a list of goal ids.'),
      v.maxLength(LIMITS.goalsPerCheckIn, `Choose at most ${LIMITS.goalsPerCheckIn} goals.`),
    ),
    createdAt: time,
  },
  REQUIRED,
);

const note = v.object(
  { ...common, goalId: uuid, title: textUpTo(LIMITS.title), body: textUpTo(LIMITS.text) },
  REQUIRED,
);

const user = v.object({ id: uuid, ...stampEntries, weekStart: wholeNumber(0, 6) }, REQUIRED);

/** Parents come before their children. */
export const recordSchemas = { user, goal, milestone, task, checkIn, note };

export const ENTITIES = /** @type {(keyof typeof recordSchemas)[]} */ (Object.keys(recordSchemas));

/**
 * The first message for each field that has one, or null when the input is valid.
 * @param {v.GenericSchema} schema
 * @param {unknown} input
 * @returns {import('./types.js').FieldErrors | null}
 */
export function fieldErrors(schema, input) {
  const { issues } = v.safeParse(schema, input);
  if (!issues) return null;
  return Object.fromEntries(issues.map((issue) => [String(issue.path?.[0].key), issue.message]).reverse());
}
