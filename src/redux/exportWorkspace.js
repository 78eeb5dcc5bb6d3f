import { selectGoal, selectLinks, selectLive, selectWeekStart } from './selectors/records';

const SCHEMA_VERSION = 1;

/**
 * Everything that the person has, from this device's copy. docs/export.md describes the format.
 * @returns {import('./store').Thunk<Promise<void>>}
 */
export const exportWorkspace =
  () =>
  async (_dispatch, getState, { device }) => {
    const state = getState();
    const { owner, tables } = state.workspace;
    const contents = {
      schemaVersion: SCHEMA_VERSION,
      exportedAt: new Date().toISOString(),
      user: { ...owner, weekStart: selectWeekStart(state) },
      goals: selectLive(state, 'goal'),
      milestones: selectLive(state, 'milestone'),
      tasks: selectLive(state, 'task').map((task) => ({ ...task, ...selectLinks(state, task) })),
      checkIns: selectLive(state, 'checkIn').map((checkIn) => ({
        ...checkIn,
        goalIds: checkIn.goalIds.filter((id) => selectGoal(state, id)),
      })),
      notes: selectLive(state, 'note'),
      drafts: tables.drafts.flat().map(({ id, goalId, title, body }) => ({ id, goalId, title, body })),
      notices: tables.notices.flat().map(({ at, entity, cause, lost }) => ({ at, entity, cause, lost })),
    };
    await device.exports.share(
      `goal-workspace-${state.status.today}.json`,
      JSON.stringify(contents, null, 2),
    );
  };
