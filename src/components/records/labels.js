// The words for the values of records.
import { GOAL_STATUSES, PRIORITIES, STEP_STATUSES } from '../../domain/entities/fields';
import { counted } from '../ui/format';

/** @param {string} word */
export const capitalised = (word) => word[0].toUpperCase() + word.slice(1);

/** @type {<Value extends string>(values: readonly Value[]) => { value: Value, label: string }[]} */
const optionsFor = (values) => values.map((value) => ({ value, label: capitalised(value) }));

export const PRIORITY_OPTIONS = optionsFor(PRIORITIES);
export const GOAL_STATUS_OPTIONS = optionsFor(GOAL_STATUSES);
export const STEP_STATUS_OPTIONS = optionsFor(STEP_STATUSES);

export const NOTICE_HEADINGS = {
  overwritten: 'Updated on another device',
  orphaned: 'Left over from a deleted goal',
  refused: 'Not accepted by the server',
  restored: 'The server was restored from a backup',
};

/** @param {import('../../domain/progress').Progress} progress */
export const describeProgress = ({ done, total, unit }) =>
  total === 0 ? 'No steps yet' : `${done.toLocaleString()} of ${counted(total, unit)}`;
