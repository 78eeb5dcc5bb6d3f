import { describeFault } from '../errors.js';
import { scrubFiles } from './open.js';

/**
 * Clears away what has expired, and the traces of deleted accounts. What fails is left for the next round.
 * @param {import('./tables.js').Db} db
 * @param {(line: string) => void} log
 */
export async function cleanUp(db, log) {
  const now = Date.now();
  try {
    await db.deleteFrom('tokens').where('expiresAt', '<=', now).execute();
    await db.deleteFrom('deletedIdentities').where('expiresAt', '<=', now).execute();
    await db.deleteFrom('users').where('unverifiedUntil', '<=', now).execute();
    await db
      .deleteFrom('sessions')
      .where('id', 'not in', db.selectFrom('tokens').select('sessionId').where('sessionId', 'is not', null))
      .execute();

    const isScrubDue = await db.selectFrom('pendingScrubs').selectAll().executeTakeFirst();
    if (isScrubDue && (await scrubFiles(db))) {
      await db.deleteFrom('pendingScrubs').where('requestedAt', '<=', now).execute();
    }
  } catch (error) {
    log(`Clean-up failed: ${describeFault(error)}`);
  }
}
