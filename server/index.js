#!/usr/bin/env node
import { readFileSync } from 'node:fs';
import { backup } from './commands/backup.js';
import { moveTo } from './commands/moveTo.js';
import { serve } from './commands/serve.js';
import { SettingError } from './settings.js';

const HELP = `Usage:
  goal-workspace               Run the server.
  goal-workspace backup FILE   Copy the SQLite database to a new file. The server may be running.
  goal-workspace move-to URL   Copy the SQLite database into an empty PostgreSQL. Stop the server first.
  goal-workspace --version
  goal-workspace --help

Settings are environment variables, such as PORT, DATA_DIR and DATABASE_URL. docs/hosting.md lists them.`;

/** @type {string[]} Written once a turn, since a write for each request costs as much as a query. */
const lines = [];
const flush = () => lines.length > 0 && process.stdout.write(`${lines.splice(0).join('\n')}\n`);
process.on('exit', flush);

/** @param {string} line */
function log(line) {
  if (lines.push(line) === 1) setImmediate(flush);
}

/** @param {string[]} args */
async function run(args) {
  const [command, value] = args;
  if (args.length === 0) return serve(log);
  if (args.includes('--help') || args.includes('-h')) return log(HELP);
  if (command === '--version')
    return log(JSON.parse(readFileSync(new URL('../package.json', import.meta.url), 'utf8')).version);
  if (args.length === 2 && command === 'backup') return backup(value, log);
  if (args.length === 2 && command === 'move-to') return moveTo(value, log);
  console.error(HELP);
  process.exitCode = 2;
}

process.umask(0o077);
run(process.argv.slice(2)).catch((error) => {
  console.error(error instanceof SettingError ? error.message : error);
  process.exit(1);
});
