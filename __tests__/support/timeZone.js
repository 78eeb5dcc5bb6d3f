import { runInThisContext } from 'node:vm';

// Jest gives tests a copy of process.env, and only the real one moves the time zone.
const { env } = runInThisContext('process');

export async function inTimeZone(zone, work) {
  const before = env.TZ;
  env.TZ = zone;
  try {
    await work();
  } finally {
    if (before === undefined) delete env.TZ;
    else env.TZ = before;
  }
}
