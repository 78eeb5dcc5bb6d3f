#!/usr/bin/env node
import { existsSync, mkdirSync } from 'node:fs';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { buildApp } from './app.js';
import { openDatabase } from './database/open.js';
import { readSettings, SettingError } from './settings.js';

/** A connection that never sends its request must not hold up a stop for ever. */
const STOP_WITHIN_MS = 8000;

/** @param {string} line */
const log = (line) => void process.stdout.write(`${line}\n`);

/**
 * Runs a step of start-up, and names the setting to look at if it fails.
 * @template T
 * @param {string} setting
 * @param {() => Promise<T>} step
 */
const blaming = (setting, step) =>
  step().catch((error) => {
    throw new SettingError(setting, `cannot be used: ${error.message}`);
  });

async function start() {
  const settings = readSettings(process.env);
  process.umask(0o077);
  const db = await blaming('DATA_DIR', async () => {
    mkdirSync(settings.dataDir, { recursive: true });
    return openDatabase(path.join(settings.dataDir, 'workspace.sqlite'));
  });

  const dist = fileURLToPath(new URL('../dist', import.meta.url));
  const app = await buildApp({ settings, db, log, webRoot: existsSync(dist) ? dist : undefined });
  await blaming('HOST or PORT', () => app.listen({ host: settings.host, port: settings.port }));

  for (const signal of ['SIGTERM', 'SIGINT']) {
    process.once(signal, async () => {
      const deadline = setTimeout(() => app.server.closeAllConnections(), STOP_WITHIN_MS);
      await app.close();
      clearTimeout(deadline);
      await db.destroy();
    });
  }
  log(`Goal Workspace is running at ${settings.publicUrl ?? app.listeningOrigin}`);
  log(`Its data is in ${settings.dataDir}`);
  if (!settings.smtp) log('SMTP_URL is not set, so the link in each mail is printed here.');
}

start().catch((error) => {
  console.error(error instanceof SettingError ? error.message : error);
  process.exit(1);
});
