import chunk from 'lodash/chunk';
import { selectLive, selectWeekStart } from './selectors/records';

const SCHEMA_VERSION = 1;
const RECORDS_PER_PIECE = 200;

/**
 * One JSON object with a record on each line. It comes in pieces, so that years of records are
 * never one string and the screens can run between them.
 * @param {object} head
 * @param {Record<string, object[]>} lists
 */
function* jsonPieces(head, lists) {
  yield JSON.stringify(head).slice(0, -1);
  for (const [name, records] of Object.entries(lists)) {
    yield `,\n"${name}":[`;
    for (const [index, piece] of chunk(records, RECORDS_PER_PIECE).entries()) {
      yield (index > 0 ? ',' : '') + piece.map((record) => `\n${JSON.stringify(record)}`).join(',');
    }
    yield '\n]';
  }
  yield '}\n';
}

/**
 * Everything that the person has, from this device's copy. docs/export.md describes the format.
 * @returns {import('./store').Thunk<Promise<void>>}
 */
export const exportWorkspace =
  () =>
  async (_dispatch, getState, { device }) => {
    const state = getState();
    const { owner, tables } = state.workspace;
    const goals = selectLive(state, 'goal');
    const milestones = selectLive(state, 'milestone');
    const goalIds = new Set(goals.map(({ id }) => id));
    const goalOfMilestone = new Map(milestones.map(({ id, goalId }) => [id, goalId]));

    /**
     * A link to a record that is gone, or to another goal's milestone, is no link.
     * @param {import('../domain/types').Task} task
     */
    function withSoundLinks(task) {
      const goalId = task.goalId && goalIds.has(task.goalId) ? task.goalId : null;
      const milestoneId = goalOfMilestone.get(task.milestoneId ?? '') === goalId ? task.milestoneId : null;
      return goalId === task.goalId && milestoneId === task.milestoneId
        ? task
        : { ...task, goalId, milestoneId };
    }

    const head = {
      schemaVersion: SCHEMA_VERSION,
      exportedAt: new Date().toISOString(),
      user: { ...owner, weekStart: selectWeekStart(state) },
    };
    const lists = {
      goals,
      milestones,
      tasks: selectLive(state, 'task').map(withSoundLinks),
      checkIns: selectLive(state, 'checkIn').map((checkIn) => ({
        ...checkIn,
        goalIds: checkIn.goalIds.filter((id) => goalIds.has(id)),
      })),
      notes: selectLive(state, 'note'),
      drafts: tables.drafts.flat().map(({ id, goalId, title, body }) => ({ id, goalId, title, body })),
      notices: tables.notices.flat().map(({ at, entity, cause, lost }) => ({ at, entity, cause, lost })),
    };
    await device.exports.share(`goal-workspace-${state.status.today}.json`, jsonPieces(head, lists));
  };
