// The real server, reached without sockets so that no timing of the machine enters a history.
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { sql } from 'kysely';
import { buildApp } from '../../../server/app';
import { signUp } from '../../../server/auth/accounts';
import { startSession } from '../../../server/auth/sessions';
import { openDatabase } from '../../../server/database/open';
import { readSettings } from '../../../server/settings';
import { scratchFolder } from '../../support/client';
import { answered } from '../../support/network';

export async function createServer() {
  let db, app, backup;
  async function start(file) {
    db = await openDatabase(file);
    app = await buildApp({ settings: readSettings({ SYNC_RATE_LIMIT: '100000' }), db, log: () => {} });
  }
  async function stop() {
    await app.close();
    await db.destroy();
  }
  await start(':memory:');
  const user = await signUp(db, 'planner@example.com', 'unused');
  await db.updateTable('users').set({ unverifiedUntil: null }).execute();

  return {
    stop,
    userId: user.id,
    /** A call that is always signed in. */
    async call(method, url, request) {
      const headers = { authorization: `Bearer ${(await startSession(db, user.id)).accessToken}` };
      const reply = await app.inject({ method, url, headers, ...request });
      if (reply.statusCode !== 200) throw Object.assign(new Error(reply.body), { status: reply.statusCode });
      return reply.json();
    },
    newTokens: () => startSession(db, user.id),
    copies: async () =>
      (await db.selectFrom('records').select('json').execute()).map(({ json }) => JSON.parse(json)),
    async answer(request) {
      const { method, url, params = {}, data: payload, headers } = request;
      const query = Object.fromEntries(Object.entries(params).filter(([, value]) => value !== null));
      const reply = await app.inject({ method, url, query, payload, headers: headers.toJSON() });
      return answered(request, reply.statusCode, reply.body);
    },
    async backUp() {
      const { folder, remove } = scratchFolder();
      await sql`vacuum into ${path.join(folder, 'backup')}`.execute(db);
      backup = readFileSync(path.join(folder, 'backup'));
      remove();
    },
    async restore() {
      await stop();
      await start(backup);
    },
  };
}
