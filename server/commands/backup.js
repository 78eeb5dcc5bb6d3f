import { existsSync } from 'node:fs';
import { rename, rm } from 'node:fs/promises';
import path from 'node:path';
import { runAside } from '../database/sqlite/aside.cjs';
import { existingFileIn } from '../database/sqlite/index.js';
import { blaming, readStorage, SettingError } from '../settings.js';

/**
 * The copy gets its name only once it is whole. It holds no free pages, and so no deleted text.
 * @param {string} name
 * @param {(line: string) => void} log
 */
export async function backup(name, log) {
  const { dataDir, databaseUrl } = readStorage(process.env);
  if (databaseUrl) throw new SettingError('DATABASE_URL', 'is set. Back up PostgreSQL with pg_dump.');
  const [file, target] = [existingFileIn(dataDir), path.resolve(name)];
  if (existsSync(target)) throw new SettingError(target, 'exists already. Choose another name.');
  const partial = `${target}.${process.pid}.partial`;
  await blaming(target, () =>
    runAside(file, ['vacuum into ?', partial])
      .then(() => rename(partial, target))
      .finally(() => rm(partial, { force: true })),
  );
  log(`Saved ${target}`);
}
