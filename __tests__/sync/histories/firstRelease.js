// A client of 0.1.0's API, with none of today's code. It sends whole records, lets the server pick the
// winner, and keeps the copy that lost. It loses requests and replies, but never crashes.
import { randomUUID } from 'node:crypto';
import { v5 as uuidFromName } from 'uuid';
import { addDays } from '../../../src/domain/days';
import { FIELDS } from './ledger';
import { choose } from './person';
import { anEdit, aRecord } from './values';

const OCCURRENCE_NAMESPACE = '6f0e3a52-8d1c-4b7e-9a44-2c5d7b1e90f3';
const stampOf = (copy) => (copy ? { version: copy.version, updatedAt: copy.updatedAt } : null);

export function createFirstRelease(server, ledger, name) {
  const held = new Map();
  const notices = [];
  let queue = [];
  let [cursor, mark, knownAt] = [undefined, undefined, 0];
  const all = (entity) =>
    [...held.values()].flatMap((each) => (each.entity === entity && !each.record.deleted ? each.record : []));

  function enqueue(entity, record, base) {
    const unsent = queue.find(({ entityId, isSent }) => entityId === record.id && !isSent);
    const [op, payload] = record.deleted
      ? ['delete', { id: record.id, ...stampOf(record) }]
      : ['upsert', record];
    queue = queue.filter((change) => change !== unsent);
    queue.push({
      id: randomUUID(),
      entity,
      entityId: record.id,
      op,
      payload,
      base: unsent ? unsent.base : base,
    });
    held.set(record.id, { entity, record });
  }

  /** An occurrence that `isGenerated` holds nothing that a person wrote. */
  function write(entity, record, isGenerated) {
    const before = held.get(record.id)?.record;
    const stamped = { ...record, version: (before?.version ?? 0) + 1, updatedAt: new Date().toISOString() };
    enqueue(entity, record.deleted ? stamped : { ...stamped, userId: server.userId }, stampOf(before));
    const author = { device: name, knownAt, openedAt: ledger.tick(), isWhole: true };
    if (isGenerated) ledger.noteWrite(author, entity, record, record);
    else
      ledger.noteWrite(
        author,
        entity,
        before?.deleted ? undefined : before,
        record.deleted ? undefined : record,
      );
    // Whole copies can end a series or double it, which 0.1.0 showed with a notice.
    if (entity === 'task') ledger.endedSeries.add(record.seriesId ?? before?.seriesId ?? record.id);
  }

  async function pushOne(fate) {
    const [change] = queue;
    change.isSent = true;
    if (fate === 'lostRequest') return false;
    const { results, ...answer } = await server.call('POST', '/sync', {
      payload: { changes: [{ ...change, result: undefined }], mark },
    });
    [change.result] = results;
    if (fate && fate !== 'delivered') return false;

    const [{ status, record, replaced }] = results;
    const { entity, entityId } = queue.shift();
    const later = queue.find((other) => other.entityId === entityId);
    const lost = status === 'applied' ? replaced : !later && record && held.get(entityId).record;
    if (lost) notices.push({ entity, lost, fields: FIELDS[entity].flat() });
    if (later && status !== 'applied') later.base = change.base;
    if (!later && record) held.set(entityId, { entity, record });
    expect(status).not.toBe('rejected');
    ({ mark } = answer);
    return true;
  }

  async function sync([...fates]) {
    const start = ledger.tick();
    try {
      while (queue.length > 0) if (!(await pushOne(fates.shift()))) return;
      const page = await server.call('GET', '/sync', {
        query: { ...(cursor && { since: cursor }), ...(mark && { mark }) },
      });
      for (const copy of page.changes) {
        expect(Object.keys(FIELDS)).toContain(copy.entity);
        held.set(copy.record.id, copy);
      }
      [cursor, knownAt] = [page.cursor, start];
      ledger.noteShared(name, start);
    } catch (error) {
      if (error.status !== 410) throw error;
      [cursor, mark] = [];
      for (const { entity, record } of [...held.values()]) {
        enqueue(entity, record, null);
        ledger.noteUnexplained(name, record);
        if (entity === 'task') ledger.endedSeries.add(record.seriesId ?? record.withdrawnFrom);
      }
      await sync(fates);
    }
  }

  const steps = {
    sync: ({ fates }) => sync(fates),
    create({ entity, pick }) {
      const goal = choose(all('goal'), pick);
      if (goal) write(entity, aRecord(entity, goal, ledger));
    },
    edit(step) {
      const record = choose(all(step.entity), step.pick);
      if (record) write(step.entity, { ...record, ...anEdit(step.entity, record, step, all, ledger) });
    },
    remove({ entity, pick }) {
      const record = choose(all(entity), pick);
      for (const kind of record ? ['milestone', 'task', 'note'] : []) {
        for (const { id, goalId } of all(kind)) if (goalId === record.id) write(kind, { id, deleted: true });
      }
      if (record) write(entity, { id: record.id, deleted: true });
    },
    toggleTask({ pick }) {
      const task = choose(all('task'), pick);
      if (task?.status !== 'open') return;
      const id = uuidFromName(task.id, OCCURRENCE_NAMESPACE);
      const isNew = task.recurrence && !all('task').some((other) => other.id === id);
      if (isNew)
        write(
          'task',
          { ...task, id, dueDate: addDays(task.dueDate, task.recurrence.intervalDays ?? 1) },
          true,
        );
      write('task', { ...task, status: 'done', completedAt: new Date().toISOString() });
    },
  };

  return {
    isFirstRelease: true,
    all,
    notices: () => notices,
    copies: () => [...held.values()].map(({ record }) => record),
    unsent: () => queue,
    /** What it overwrote with a higher version, and has not been told of. */
    owedFacts: () =>
      queue.flatMap(({ entity, payload, result }) =>
        result?.replaced?.version < payload.version ? ledger.factsOf(entity, result.replaced) : [],
      ),
    snapshot: () => cursor,
    settle: () => sync([]),
    take: (step) => steps[step.kind]?.(step),
  };
}
