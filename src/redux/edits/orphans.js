import { v4 as uuid } from 'uuid';
import { noticesFor } from '../../domain/notices';
import { draftDropped } from '../events';
import { selectMilestonesByGoal, selectNotesByGoal } from '../selectors/goals';
import { selectCopy, selectDrafts } from '../selectors/records';
import { commit, deletion } from './write';

/** @import { Milestone, Note } from '../../domain/types' */

/**
 * A note or milestone under a deleted goal can no longer be reached, so it becomes a notice.
 * A goal that is merely absent may still be on its way, and counts for nothing.
 * @returns {import('../store').Thunk}
 */
export const sweepOrphans = () => (dispatch, getState) => {
  const state = getState();
  const isDeleted = (/** @type {string} */ goalId) => 'deleted' in (selectCopy(state, 'goal', goalId) ?? {});
  /** @type {(entity: 'milestone' | 'note', groups: Map<string, (Milestone | Note)[]>) => { entity: typeof entity, lost: Milestone | Note }[]} */
  const orphansIn = (entity, groups) =>
    [...groups].flatMap(([goalId, records]) =>
      isDeleted(goalId) ? records.map((lost) => ({ entity, lost })) : [],
    );

  const orphans = [
    ...orphansIn('milestone', selectMilestonesByGoal(state)),
    ...orphansIn('note', selectNotesByGoal(state)),
  ];
  const drafts = selectDrafts(state).filter(({ goalId }) => isDeleted(goalId));
  if (orphans.length + drafts.length === 0) return;

  const at = new Date().toISOString();
  const losses = [...orphans, ...drafts.map((lost) => ({ entity: /** @type {const} */ ('note'), lost }))];
  const notices = losses.flatMap((loss) =>
    noticesFor({ ...loss, id: uuid(), at, cause: 'orphaned' }, undefined),
  );
  dispatch(
    commit(
      orphans.map(({ entity, lost }) => deletion(entity, lost)),
      notices,
    ),
  );
  for (const { id } of drafts) dispatch(draftDropped(id));
};
