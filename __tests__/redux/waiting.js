import { passTime, untilQuiet } from '../support/clock';

/** Moves the held clock on until the promise settles, since long work rests between its slices. */
export async function finished(promise) {
  let isSettled = false;
  const settled = promise.finally(() => (isSettled = true));
  // Handled here too, or a rejection would count as unhandled until the loop ends.
  settled.catch(() => {});
  await untilQuiet();
  while (!isSettled) await passTime(1);
  return settled;
}

/** Keeps the disk from answering for the past, and returns the function that lets it. */
export function holdPast({ storage }) {
  const { getMany } = storage;
  let release;
  const released = new Promise((resolve) => (release = resolve));
  storage.getMany = async (keys) => {
    if (keys.some((key) => key.includes('/past/'))) await released;
    return getMany(keys);
  };
  return release;
}
