import { buildApp } from '../../server/app.js';
import { readSettings } from '../../server/settings.js';
import { createClient } from './client.js';
import { openScratchDatabase } from './storage.js';

/** The real server in this process, on a loopback port and by default an in-memory database. */
export async function startServer({ env, file, port = 0, adjust, webRoot } = {}) {
  let output = '';
  const log = (line) => (output += `${line}\n`);
  const database = await openScratchDatabase(file, log);
  const settings = readSettings({
    DATA_DIR: database.dataDir,
    AUTH_RATE_LIMIT: '1000000',
    SYNC_RATE_LIMIT: '100000000',
    ...env,
  });
  adjust?.(settings);
  const app = await buildApp({ settings, database, webRoot, log });
  const url = await app.listen({ host: '127.0.0.1', port });
  return {
    ...createClient(url, () => output),
    app,
    settings,
    database,
    db: database.db,
    port: app.server.address().port,
    dataDir: database.dataDir,
    async stop() {
      app.server.closeAllConnections();
      await app.close();
      await database.close();
    },
  };
}
