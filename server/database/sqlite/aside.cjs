// Runs a long statement in a process of its own, where it holds up no request and can be stopped midway.
// This is CommonJS for the sake of `__filename`, as Jest cannot load a file that has `import.meta`.
const { fork } = require('node:child_process');
const { once } = require('node:events');
const Sqlite = require('better-sqlite3');

/**
 * @param {string} file the database
 * @param {[statement: string, ...values: string[]]} query
 * @param {AbortSignal} [signal]
 */
exports.runAside = async function (file, query, signal) {
  const child = fork(__filename, [file, ...query], {
    signal,
    execArgv: [],
    stdio: ['ignore', 'ignore', 'pipe', 'ipc'],
  });
  let complaint = '';
  child.stderr?.on('data', (text) => (complaint += text));
  const [code] = await once(child, 'close');
  if (code !== 0) throw new Error(complaint.trim() || 'It was stopped.');
};

if (require.main === module) {
  const [file, statement, ...values] = process.argv.slice(2);
  try {
    const sqlite = new Sqlite(file, { fileMustExist: true });
    sqlite.pragma('synchronous = FULL');
    sqlite.prepare(statement).run(values);
    sqlite.close();
  } catch (error) {
    console.error(Object(error).message);
    process.exitCode = 1;
  }
}
