import { buildApp } from '../../server/app.js';
import { openDatabase } from '../../server/database/open.js';
import { readSettings } from '../../server/settings.js';
import { createClient, scratchFolder } from './client.js';

/** The real server in this process, on a loopback port and by default an in-memory database. */
export async function startServer({ env, file = ':memory:', port = 0, adjust, webRoot } = {}) {
  const scratch = scratchFolder();
  const settings = readSettings({
    DATA_DIR: scratch.folder,
    AUTH_RATE_LIMIT: '1000000',
    SYNC_RATE_LIMIT: '100000000',
    ...env,
  });
  adjust?.(settings);
  let output = '';
  const db = await openDatabase(file);
  const app = await buildApp({ settings, db, webRoot, log: (line) => (output += `${line}\n`) });
  const url = await app.listen({ host: '127.0.0.1', port });
  return {
    ...createClient(url, () => output),
    app,
    db,
    port: app.server.address().port,
    dataDir: scratch.folder,
    async stop() {
      app.server.closeAllConnections();
      await app.close();
      await db.destroy();
      scratch.remove();
    },
  };
}
