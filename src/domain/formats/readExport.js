// Reads the file that writeExport.js makes.
import mapValues from 'lodash/mapValues.js';
import * as v from 'valibot';
import { DESCRIPTORS, ENTITIES } from '../entities/index.js';
import { stampEntries, time, uuid } from '../schemas.js';
import { keywordIn, UnreadableFile } from './reading.js';
import { SCHEMA_VERSION } from './writeExport.js';

/** @import { Reading } from './reading.js' */

const draft = v.object({ id: uuid, goalId: v.string(), title: v.string(), body: v.string() });
const tombstone = v.object({ id: uuid, deleted: v.literal(true), ...stampEntries });
const notice = v.variant(
  'entity',
  ENTITIES.map((entity) =>
    v.object({
      entity: v.literal(entity),
      at: time,
      cause: v.picklist(['overwritten', 'refused', 'orphaned']),
      lost: v.union([tombstone, DESCRIPTORS[entity].schema]),
    }),
  ),
);

const CHECKING = { abortEarly: true, message: 'This is missing or not valid.' };
const ZONED_TIME = /^(\d{4}-\d\d-\d\d)[T ]([\d:.]+)(?:Z|([+-]\d\d):?(\d\d))$/;

/**
 * An item as we write it, after another program has respelled its times or its choices.
 * @type {(item: unknown) => object}
 */
const respelled = (item) =>
  mapValues(Object(item), (value, key) => {
    if (key === 'lost') return respelled(value);
    if (typeof value !== 'string') return value;
    if (key === 'status' || key === 'priority') return keywordIn(value);
    const [, day, clock, hours = '+00', minutes = '00'] =
      (/[aA]t$/.test(key) && value.match(ZONED_TIME)) || [];
    return (day && new Date(`${day}T${clock}${hours}:${minutes}`).toJSON()) || value;
  });

/** @param {string} text */
function parse(text) {
  let file;
  try {
    file = JSON.parse(text.trim());
  } catch {
    throw new UnreadableFile('It is not valid JSON. It may have been cut short; export it again.');
  }
  if (!Number.isInteger(file?.schemaVersion) || !Array.isArray(file.goals))
    throw new UnreadableFile('It is not an export from Goal Workspace.');
  if (file.schemaVersion > SCHEMA_VERSION)
    throw new UnreadableFile('It was exported by a newer version. Update the app to import it.');
  return file;
}

/**
 * @param {string} text
 * @returns {import('./reading.js').Reader}
 */
export function* readExport(text) {
  const file = parse(text);
  /** @type {Required<Pick<Reading, 'records' | 'remarks' | 'drafts' | 'notices'>>} */
  const reading = { records: [], remarks: [], drafts: [], notices: [] };
  /** @type {{ key: string, schema: v.GenericSchema, take: (item: any) => unknown }[]} */
  const lists = [
    ...ENTITIES.flatMap((entity) => {
      const { exportKey: key, schema } = DESCRIPTORS[entity];
      return key
        ? { key, schema, take: (/** @type {any} */ record) => reading.records.push({ entity, record }) }
        : [];
    }),
    { key: 'drafts', schema: draft, take: (item) => reading.drafts.push(item) },
    { key: 'notices', schema: notice, take: (item) => reading.notices.push(item) },
  ];
  const notAList = lists.find(({ key }) => !Array.isArray(file[key] ?? []));
  if (notAList) throw new UnreadableFile(`Its “${notAList.key}” is not a list.`);

  const total = lists.reduce((sum, { key }) => sum + (file[key]?.length ?? 0), 0);
  let done = 0;
  for (const { key, schema, take } of lists) {
    for (const [index, item] of (file[key] ?? []).entries()) {
      const asWritten = v.safeParse(schema, item, CHECKING);
      const { issues, output } = asWritten.success
        ? asWritten
        : v.safeParse(schema, respelled(item), CHECKING);
      if (!issues) take(output);
      else
        reading.remarks.push({
          place: `Item ${index + 1} of ${key}`,
          text: `Left out. ${v.getDotPath(issues[0])}: ${issues[0].message}`,
        });
      yield ++done / total;
    }
  }
  if (file.partial)
    reading.remarks.push({ place: 'The file', text: 'It holds only a part of its workspace.' });
  if (file.damaged)
    reading.remarks.push({
      place: 'The file',
      text: 'What it lists as “damaged” cannot be read, and is left out.',
    });
  const { weekStart } = file.user ?? {};
  return {
    ...reading,
    weekStart: v.is(DESCRIPTORS.user.fields.weekStart.schema, weekStart) ? Number(weekStart) : undefined,
  };
}
