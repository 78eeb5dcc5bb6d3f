// A Todoist project as a goal with its milestones, tasks and notes.
import { v5 as uuidFromName } from 'uuid';
import { firstLine } from '../content.js';
import { blankOf } from '../entities/index.js';
import { fitsIn, LIMITS } from '../limits.js';
import { IMPORT_NAMESPACE, keywordIn } from './reading.js';
import { readTodoistDate, settleOrder } from './todoistDates.js';
import { todoistRows } from './todoistRows.js';

/** @import { Entity, Values } from '../types.js' */
/** @import { Row } from './todoistRows.js' */
/** @typedef {{ today: string, now: number, weekStart: number, isDayFirst?: boolean }} Context */

/** In the file 1 is the highest, though Todoist's API counts the other way. @type {Partial<Record<number, string>>} */
const PRIORITIES = { 1: 'high', 2: 'medium', 3: 'medium', 4: 'low' };
const TOO_LONG = `Left out: it would make a text of more than ${LIMITS.text.toLocaleString('en')} characters.`;

/** @param {...(string | null | undefined | false)} texts */
const paragraphs = (...texts) => texts.filter(Boolean).join('\n\n') || null;

/**
 * As much of the first line as fits, in whole words if it has any, and the rest.
 * @param {string} text
 * @param {number} max
 */
function splitTitle(text, max) {
  const [line] = text.split('\n', 1);
  const cut = fitsIn(line, max)
    ? line
    : Array.from(line.slice(0, 2 * max))
        .slice(0, max)
        .join('')
        .replace(/\s+\S{0,40}$/, '');
  return [cut.trimEnd(), text.slice(cut.length).trim()];
}

/** The name is also taken without the " (1)" of a second download. @param {string} fileName */
function projectOf(fileName) {
  const key = fileName
    .normalize()
    .replace(/( ?\(\d+\))?\.\w+$/, (ending, copy) => (copy && !fileName.includes(`]${copy}`) ? copy : ''))
    .trim();
  return { key: key.toLowerCase(), name: key.replace(/\s*\[[^\]]*\]$/, '') || key || 'Todoist' };
}

/**
 * @param {string} text
 * @param {string} fileName
 * @param {Context} context `isDayFirst` is the person's answer, for a file that does not settle it
 * @returns {import('./reading.js').Reader}
 */
export function* readTodoist(text, fileName, { today, now, weekStart, isDayFirst: answer }) {
  const rows = todoistRows(text);
  const dates = rows.flatMap(({ date, deadline }) => date || deadline || []);
  const { isDayFirst, ambiguousDate } = settleOrder(dates, answer);
  const calendar = { today, weekStart, isDayFirst };
  const project = projectOf(fileName);
  /** @type {import('./reading.js').Reading} */
  const reading = { records: [], remarks: [], ambiguousDate };
  /** @type {Map<string, number>} */
  const counts = new Map();

  /**
   * The id comes from the words, and from how many had the same before: every device derives the same one, and
   * equal rows stay two. Times rise by a millisecond, which keeps the file's order.
   * @type {(entity: Entity, words: string, fields: Values) => Values}
   */
  function make(entity, words, fields) {
    const name = JSON.stringify([project.key, entity, words.normalize()]);
    counts.set(name, (counts.get(name) ?? 0) + 1);
    const id = uuidFromName(`${name}${counts.get(name)}`, IMPORT_NAMESPACE);
    const time = new Date(now + reading.records.length).toISOString();
    const record = { ...blankOf(entity, { id, now: time }), ...fields };
    reading.records.push({ entity, record });
    return record;
  }

  const [goalTitle, description] = splitTitle(project.name, LIMITS.goalTitle);
  const goalId =
    project.name.toLowerCase() === 'inbox'
      ? null
      : make('goal', '', { title: goalTitle, description: description || null }).id;
  /** @type {{ milestoneId: string | null, sections: number, task?: Values | null }} `task` is null after one that was left out. */
  const above = { milestoneId: null, sections: 0 };

  /** @type {Partial<Record<string, (row: Row) => string | void>>} Each returns its remark, if it has one. */
  const readers = {
    section({ content, description: more }) {
      const [title, rest] = splitTitle(content, LIMITS.title);
      const fields = { goalId, title, description: paragraphs(rest, more), order: above.sections };
      above.milestoneId = null;
      if (!goalId) return `The section “${title}” is left out, since Inbox is no goal. Its tasks are kept.`;
      if (above.sections === LIMITS.milestonesPerGoal)
        return `The section “${title}” is left out, since a goal has at most ${LIMITS.milestonesPerGoal} milestones. Its tasks are kept.`;
      if (!fitsIn(fields.description ?? '', LIMITS.text)) return TOO_LONG;
      above.milestoneId = make('milestone', content, fields).id;
      above.sections++;
    },

    task({ content, description: more, priority: level, date, deadline }) {
      const [title, rest] = splitTitle(content, LIMITS.title);
      const due = date || deadline;
      const when = due ? readTodoistDate(due, calendar) : null;
      const priority = level
        ? PRIORITIES[Number(keywordIn(level).replace(/^p/, '').replace(',', '.'))]
        : 'medium';
      const unread = [due && !when && `Due: ${due}`, !priority && `Priority: ${level}`].filter(Boolean);
      const notes = paragraphs(rest, more, ...unread, date && deadline && `Deadline: ${deadline}`);
      above.task = null;
      if (!fitsIn(notes ?? '', LIMITS.text)) return TOO_LONG;
      const task = make('task', content, {
        goalId,
        milestoneId: above.milestoneId,
        title,
        notes,
        priority: priority ?? 'medium',
        ...when,
      });
      above.task = Object.assign(task, { seriesId: when?.recurrence ? task.id : null });
      if (unread.length > 0)
        return `“${title}”: could not read “${unread.join('” or “')}”. That is kept in the task’s notes.`;
    },

    note(row) {
      const { task } = above;
      // With no task or goal to hold it, it becomes a task itself.
      if (task === null || (!task && !goalId)) return readers.task?.(row);
      const body = paragraphs(task?.notes, row.content, row.description) ?? '';
      if (!fitsIn(body, LIMITS.text)) return TOO_LONG;
      if (task) task.notes = body;
      else make('note', body, { goalId, body });
    },
  };

  /** @param {Row} row */
  function readRow(row) {
    if (row.type === 'meta') return;
    const read = Object.hasOwn(readers, row.type) && readers[row.type];
    if (!read)
      return `Left out: its TYPE is “${firstLine(row.type)}”, and not task, section or note. ${firstLine(row.content)}`.trim();
    const obstacle = row.hasStrayCells
      ? 'it has more cells than the header'
      : !row.content && 'its CONTENT is empty';
    if (!obstacle) return read(row);
    if (row.type === 'task') above.task = null;
    if (row.type === 'section') above.milestoneId = null;
    return `Left out: ${obstacle}. ${firstLine(row.content || row.description)}`.trim();
  }

  for (const [index, row] of rows.entries()) {
    const remark = readRow(row);
    if (remark) reading.remarks.push({ place: `Line ${row.line}`, text: remark });
    yield (index + 1) / rows.length;
  }
  return reading;
}
