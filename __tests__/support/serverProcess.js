import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createClient, scratchFolder, until } from './client.js';

/** The server as an operator starts it. Given no DATA_DIR, it gets a scratch folder. */
export async function spawnServer({ env, command = [process.execPath, 'server/index.js'], cwd, http } = {}) {
  const scratch = scratchFolder();
  const settings = {
    PORT: '0',
    DATA_DIR: scratch.folder,
    AUTH_RATE_LIMIT: '1000000',
    SYNC_RATE_LIMIT: '100000000',
    ...env,
  };
  const child = spawn(command[0], command.slice(1), { cwd, env: { PATH: process.env.PATH, ...settings } });
  const closed = once(child, 'close').finally(scratch.remove);
  let output = '';
  for (const stream of [child.stdout, child.stderr]) stream.on('data', (text) => (output += text));

  const address = () => output.match(/running at (\S+)\n/)?.[1];
  await until(() => address() || child.exitCode !== null);
  if (!address()) {
    await closed;
    throw new Error(output);
  }
  return {
    ...createClient(address(), () => output, http),
    pid: child.pid,
    dataDir: settings.DATA_DIR,
    /** Resolves with the exit code. */
    async stop(signal = 'SIGTERM') {
      child.kill(signal);
      return (await closed)[0];
    },
  };
}
