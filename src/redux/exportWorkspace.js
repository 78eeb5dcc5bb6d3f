import { exportName, exportPieces } from '../domain/formats/writeExport';
import { selectLive, selectWeekStart } from './selectors/records';

/**
 * Shares this device's copy as a file. If that is only a part, it tries to fetch the rest first.
 * @param {() => Promise<unknown>} [confirmPart] asked before writing a part
 * @returns {import('./store').Thunk<Promise<void>>}
 */
export const exportWorkspace =
  (confirmPart) =>
  async (_dispatch, getState, { device, sync, damaged }) => {
    const isPartial = () => !getState().workspace.hasSynced || damaged.size > 0;
    if (isPartial()) await sync.now();
    if (isPartial() && confirmPart && !(await confirmPart())) return;

    const state = getState();
    const { owner, tables } = state.workspace;
    const pieces = exportPieces({
      exportedAt: new Date().toISOString(),
      user: { ...owner, weekStart: selectWeekStart(state) },
      recordsOf: (entity) => selectLive(state, entity),
      drafts: tables.drafts.flat(),
      notices: tables.notices.flat(),
      isPartial: isPartial(),
      damaged,
    });
    await device.exports.share(exportName(state.status.today, isPartial()), pieces);
  };
