import { deleteAccount } from '../auth/accounts.js';
import { cleanUp } from '../database/cleanUp.js';

/** @type {import('../app.js').Routes} */
export async function accountRoutes(app, { db, log }) {
  app.delete('/account', async (request, reply) => {
    await db
      .transaction()
      .execute((transaction) => deleteAccount(transaction, request.getDecorator('userId')));
    await cleanUp(db, log);
    return reply.status(204).send();
  });
}
