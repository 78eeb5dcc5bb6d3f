// A clock that stands still while the machine works, so that a test runs the same at any speed and on any day.
import { setImmediate as nextTurn, setTimeout as rest } from 'node:timers/promises';

/** A wait runs shorter timers, which pace the screen. Longer ones, such as Undo's, run only in `passTime`. */
const SHORT_MS = 1000;
/** The least that a wait moves the clock, so that it does not look at every frame of an animation. */
const STRIDE_MS = 50;
/** A wait fails after this much of the clock's time, or after this many looks with nothing left to run. */
const [LONGEST_WAIT_MS, IDLE_LOOKS] = [5000, 250];

let isHeld = false;
let thisTest = new AbortController();
let requestsInFlight = 0;

/** Call once at the top of a file. Each test then starts at 9:00, local time, on Tuesday 5 January 2027. */
export function holdClock() {
  // Sockets, the server and React need the event loop itself.
  jest.useFakeTimers({ doNotFake: ['setImmediate', 'clearImmediate', 'nextTick', 'queueMicrotask'] });
  isHeld = true;
  const rewind = () => setClock(2027, 0, 5, 9);
  rewind();
  beforeEach(() => {
    // The wait of a test that timed out must not move the next one's clock.
    thisTest.abort();
    thisTest = new AbortController();
    rewind();
  });
  afterAll(() => thisTest.abort());
}

/** Jumps to a date, given as to `new Date`, and runs no timer. */
export const setClock = (...time) => jest.setSystemTime(new Date(...time));

/** Keeps one act from having the very same time as the last. */
export const aMomentLater = () => isHeld && setClock(Date.now() + 1);

/** Sends a request, and keeps the clock still until its reply. */
export function inNoTime(request, send) {
  if (!isHeld) return send(request);
  // The socket would time out by the real clock.
  const reply = send({ ...request, timeout: 0 });
  // The server holds this one open until something changes.
  if (request.url === '/sync/wait') return reply;
  requestsInFlight++;
  return reply.finally(() => requestsInFlight--);
}

const timers = () => Object.values(setTimeout.clock?.timers ?? {});
const isShort = ({ delay = 0 }) => delay < SHORT_MS;
const timeToFirst = (pending) => Math.min(...pending.map(({ callAt }) => callAt - setTimeout.clock.now));

/** Waits until no request is in flight and nothing is left to draw. No timer runs, as in Android's background. */
export async function untilQuiet() {
  const { signal } = thisTest;
  do {
    await nextTurn();
    await rest(1, null, { signal });
  } while (requestsInFlight > 0 || process.getActiveResourcesInfo().includes('Immediate'));
}

/** Moves on to the next short timer. Returns the time that took, which is 0 if there is none. */
function runShortTimer() {
  const short = timers().filter(isShort);
  if (short.length === 0) return 0;
  const ms = Math.max(timeToFirst(short), STRIDE_MS);
  for (const timer of timers()) if (!isShort(timer)) timer.callAt += ms;
  jest.advanceTimersByTime(ms);
  return ms;
}

/** Returns the result of `check` once it does not throw. It looks only when all is quiet, and between short timers. */
export async function eventually(check) {
  aMomentLater();
  for (let [passed, idleLooks] = [0, 0]; ;) {
    await untilQuiet();
    try {
      return await check();
    } catch (error) {
      if (passed > LONGEST_WAIT_MS || idleLooks > IDLE_LOOKS) throw error;
    }
    await untilQuiet();
    const ms = runShortTimer();
    passed += ms;
    // A mail, or the answer to the open request, may still be on its way.
    if (ms === 0) await rest(Math.min(++idleLooks, 20), null, { signal: thisTest.signal });
  }
}

/** Waits until the app has done all that it will do by itself. Use it before asserting that something did not happen. */
export const untilIdle = () =>
  eventually(() => {
    if (timers().some(isShort)) throw new Error('A short timer keeps coming back.');
  });

/** Lets this much time pass. Every timer runs in its turn, and what it starts is finished before the next. */
export async function passTime(ms) {
  await untilQuiet();
  for (let left = ms; left > 0;) {
    const step = Math.min(timeToFirst(timers()), left);
    jest.advanceTimersByTime(step);
    left -= step;
    await untilQuiet();
  }
}
