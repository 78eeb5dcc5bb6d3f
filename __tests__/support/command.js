import { execFile } from 'node:child_process';

/** Runs `goal-workspace` with arguments. The promise also has the process, as `child`. */
export function runCommand(args, env) {
  let child;
  const ended = new Promise((resolve) => {
    const options = { env: { PATH: process.env.PATH, ...env } };
    child = execFile(process.execPath, ['server/index.js', ...args], options, (_error, stdout, stderr) =>
      resolve({ code: child.exitCode, stdout, stderr }),
    );
  });
  return Object.assign(ended, { child });
}
