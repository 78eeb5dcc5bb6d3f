import { setTimeout as sleep } from 'node:timers/promises';
import { closeAccount } from '../auth/accounts.js';
import { callerOf } from '../auth/sessions.js';
import { removeAccount } from '../database/cleanUp.js';
import { describeFault } from '../errors.js';

/** Usually enough for the text to have left the files before the reply. */
const TIDY_WAIT_MS = 300;

/** @type {import('../app.js').Routes} */
export async function accountRoutes(app, { db, database, log }) {
  app.delete('/account', async (request, reply) => {
    const { userId } = callerOf(request);
    await db.transaction().execute((transaction) => closeAccount(transaction, userId));
    database.announce(userId);
    await removeAccount(db, userId).catch((fault) =>
      log(`A deletion is left to clean-up: ${describeFault(fault)}`),
    );
    database.noteDeletion();
    await Promise.race([database.tidyFiles(), sleep(TIDY_WAIT_MS)]);
    return reply.status(204).send();
  });
}
