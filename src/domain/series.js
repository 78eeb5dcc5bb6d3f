// The occurrences of a repeating task. Each one's id follows from the id before it, so they form a chain
// that every device can walk, and two devices that tick the same one create the same record.
import pick from 'lodash/pick.js';
import { v5 as uuidFromName } from 'uuid';
import { differingFields } from './content.js';
import { isWithdrawn, live } from './copies.js';
import { DESCRIPTORS } from './entities/index.js';
import { localDay } from './localTime.js';
import { merge } from './merge.js';
import { isFromCompletion, nextDateIfAny } from './recurrence.js';

/** @import { Deletion, Task, Tombstone, Values } from './types.js' */
/** @typedef {(id: string) => Task | Tombstone | undefined} FindTask */

/** Fixed for good: every device and release must derive the same id. */
const OCCURRENCE_NAMESPACE = '6f0e3a52-8d1c-4b7e-9a44-2c5d7b1e90f3';
const PLACE_IN_SERIES = /** @type {const} */ (['id', 'dueDate', 'status', 'completedAt', 'seriesId']);

/** @param {string} id */
const idAfter = (id) => uuidFromName(id, OCCURRENCE_NAMESPACE);

/** @param {Task} task */
export const seriesOf = ({ id, seriesId, recurrence }) => seriesId ?? (recurrence ? id : null);

/**
 * A hash (FNV-1a) of what a person can edit. It is stored, so it must not change with the order of
 * keys, or when a release adds a field.
 * @param {Values} task
 */
function fingerprint(task) {
  const values = DESCRIPTORS.task.visible
    .filter((field) => field !== 'status' && task[field])
    .sort()
    .map((field) => (field === 'recurrence' ? Object.entries(task[field]).sort() : task[field]));
  const text = JSON.stringify([task.id, values]);
  let hash = 0x811c9dc5;
  // eslint-disable-next-line no-bitwise
  for (let at = 0; at < text.length; at++) hash = Math.imul(hash ^ text.charCodeAt(at), 0x01000193) >>> 0;
  return hash;
}

/** @type {<T extends Values>(task: T) => T} */
const asGenerated = (task) => ({ ...task, generatedAs: fingerprint(task) });

/**
 * Whether the app generated this occurrence and nobody has edited it since.
 * @param {Values} task
 */
export const isUnedited = (task) => task.generatedAs != null && task.generatedAs === fingerprint(task);

/**
 * What is merged from unedited occurrences is unedited too. Nothing else is, though it may look the same.
 * @type {<T extends Values>(merged: T, sources: Values[]) => T}
 */
export function keepUnedited(merged, sources) {
  if (sources.every(isUnedited)) return asGenerated(merged);
  return isUnedited(merged) ? { ...merged, generatedAs: 0 } : merged;
}

/**
 * Generated dates and chosen ones often coincide, so a merge cannot tell which of them moved. An occurrence
 * that someone has edited keeps its date.
 * @type {<T extends Values>(merged: T, sides: T[]) => T}
 */
export function keepChosenDate(merged, sides) {
  const edited = sides.filter((side) => !isUnedited(side));
  return edited.length === 1 && edited[0].dueDate ? { ...merged, dueDate: edited[0].dueDate } : merged;
}

/**
 * The task that completing this one creates, if it repeats.
 * @param {Task} task
 * @returns {Task | null}
 */
export function nextOccurrence(task) {
  const { recurrence, completedAt } = task;
  const from = completedAt && isFromCompletion(recurrence) ? localDay(completedAt) : task.dueDate;
  const dueDate = nextDateIfAny(recurrence, from);
  if (!dueDate) return null;
  const id = idAfter(task.id);
  /** @type {Task} */
  const next = { ...task, id, dueDate, status: 'open', completedAt: null, seriesId: seriesOf(task) };
  return asGenerated(next);
}

/**
 * What a new occurrence is taken to have been, should another device create it too: the one that either would have
 * made with no edits. It has its own date, so that moving it always counts as a change.
 * @param {Task} next
 * @param {Task} wasLike its predecessor, as other devices know it
 */
export const baseOf = (next, wasLike) =>
  asGenerated({ ...(nextOccurrence(wasLike) ?? next), dueDate: next.dueDate });

/**
 * The day that a repeat moves to when this occurrence is skipped. That is the same record, so nothing is completed.
 * @param {Task} task
 * @param {string} today
 */
export const dayAfterSkip = ({ recurrence, dueDate }, today) =>
  nextDateIfAny(recurrence, isFromCompletion(recurrence) && dueDate && dueDate < today ? today : dueDate);

/**
 * A repeat's first scheduled day from `day` on, and how many it passes over. One that counts from
 * completion has no schedule, so any day will do.
 * @param {Task} task
 * @param {string} day
 */
export function catchUp({ recurrence, dueDate }, day) {
  if (!recurrence || isFromCompletion(recurrence)) return { dueDate: day, skipped: 0 };
  let skipped = 0;
  for (; dueDate && dueDate < day; skipped++) dueDate = nextDateIfAny(recurrence, dueDate);
  return { dueDate: dueDate ?? day, skipped };
}

/**
 * 0.1.0 gave an occurrence no fingerprint of its own, so only its predecessor can vouch for it.
 * @param {Task} task
 * @param {Task} previous
 */
function isVouchedFor(task, previous) {
  if (task.generatedAs != null && task.generatedAs !== previous.generatedAs) return false;
  const generated = nextOccurrence(previous);
  return generated?.id === task.id && differingFields('task', generated, task).length === 0;
}

/**
 * The live occurrences from this one on, past any that were deleted.
 * @param {Task} task
 * @param {FindTask} find
 */
export function chainFrom(task, find) {
  const chain = [task];
  for (let copy = find(idAfter(task.id)); copy; copy = find(idAfter(copy.id))) {
    if (!('deleted' in copy)) chain.push(copy);
  }
  return chain;
}

/**
 * Takes back the open occurrences after this one that nobody has edited.
 * @param {Task} task
 * @param {FindTask} find
 * @returns {Deletion[]}
 */
export function withdrawalsAfter(task, find) {
  const [, ...later] = chainFrom(task, find);
  return later
    .filter(
      (each, index) =>
        each.status === 'open' && (isUnedited(each) || isVouchedFor(each, later[index - 1] ?? task)),
    )
    .map(({ id }) => ({ id, deleted: true, withdrawnFrom: seriesOf(task) ?? task.id }));
}

/**
 * Whether the occurrence after this finished one was taken back, and so is due to return.
 * @param {Task} task
 * @param {FindTask} find
 */
export const awaitsNext = (task, find) => task.status === 'done' && isWithdrawn(find(idAfter(task.id)));

/**
 * When a tick and an edit of one occurrence meet, the next occurrence gets the edit too, as if it had
 * come first. What was changed on that next one stays.
 * @param {Task} ticked the copy that the next occurrence was generated from
 * @param {Task} edited
 * @param {FindTask} find
 * @param {boolean} isTickedTwice whoever edited it has ticked it too
 * @returns {{ task: Task, base: Task }[]} `base` is what each is taken to have been, where this device has yet to receive it
 */
export function carryForward(ticked, edited, find, isTickedTwice) {
  const carried = [];
  for (let [before, after] = [ticked, edited]; differingFields('task', before, after).length > 0;) {
    const generated = nextOccurrence(before);
    // A repeat that was removed leaves the next occurrence as the last.
    const last = generated && { ...after, ...pick(generated, PLACE_IN_SERIES), recurrence: null };
    const following = nextOccurrence(after) ?? (last && asGenerated(last));
    // A skip that meets a tick means the same occurrence, so the day that it went to is still to do.
    const { dueDate } = after;
    const isSkipped =
      dueDate !== before.dueDate && dueDate && generated?.dueDate && dueDate >= generated.dueDate;
    const wanted =
      following && isSkipped && !(isTickedTwice && before === ticked)
        ? asGenerated({ ...following, dueDate })
        : following;
    const base = generated ?? wanted;
    const existing = wanted ? find(wanted.id) : undefined;
    if (!wanted || !base || (existing && !live(existing))) break;

    const theirs = live(existing) ?? base;
    const { merged } = merge('task', { base, ours: wanted, theirs }, 'theirs');
    const task = keepUnedited(keepChosenDate(merged, [theirs]), [theirs]);
    if (differingFields('task', task, theirs).length > 0 || (!generated && !existing))
      carried.push({ task, base });
    if (task.status === 'open') break;
    [before, after] = [theirs, task];
  }
  return carried;
}

/**
 * The occurrence that stands for its series: an open one, or else the last. One without a date was
 * taken out of the schedule, so none follows it.
 * @param {Task[]} occurrences
 */
export function currentOccurrence(occurrences) {
  const rank = (/** @type {Task} */ task) => `${task.dueDate ?? '~'}${task.id}`;
  const open = occurrences.filter(({ status }) => status === 'open');
  return (open.length > 0 ? open : occurrences).reduce((last, task) =>
    rank(task) > rank(last) ? task : last,
  );
}
