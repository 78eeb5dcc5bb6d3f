import { acceptTokens } from '../../src/redux/account/signIn';
import { keepUpToDate } from '../../src/redux/lifecycle';
import { eventually, holdClock, passTime, untilIdle } from '../support/clock';
import { closeDevices, createDevice } from '../support/device';
import { answered, dropped } from '../support/network';
import { aGoal, editOf } from '../support/records';
import { setUpDevices } from '../support/syncWorld';
import { createServer } from './histories/server';

holdClock();
const world = setUpDevices();
const WAIT = 'GET /sync/wait';
const MINUTE_MS = 60_000;

test('an edit reaches a device that is in front, with no poll, and the open request delays no push', async () => {
  const goal = aGoal();
  const [a, b] = await world.devicesWith([goal]);
  const stops = [a, b].map((device) => device.dispatch(keepUpToDate()));
  await eventually(() => expect([a.network.count(WAIT), b.network.count(WAIT)]).toEqual([1, 1]));
  for (const [from, to, title] of [
    [a, b, 'From A'],
    [b, a, 'From B'],
  ]) {
    from.save(goal, { title });
    await eventually(() => expect(to.get(goal).title).toBe(title));
    expect(to.notices()).toEqual([]);
  }
  stops.forEach((stop) => stop());
});

test('in the background no request stays open', async () => {
  const goal = aGoal();
  const [device] = await world.devicesWith([goal], 1);
  const opened = new Promise((resolve) =>
    device.network.once(WAIT, (request, send) => send(resolve(request))),
  );
  const stop = device.dispatch(keepUpToDate());
  const { signal } = await opened;
  stop();
  await world.account.push([editOf(goal, { title: 'Later' })]);
  await device.sync();
  await untilIdle();
  expect([signal.aborted, device.network.count(WAIT)]).toEqual([true, 1]);
});

test('a restore that the open request reports starts a round, even after earlier failures', async () => {
  const [device] = await world.devicesWith([aGoal()], 1);
  let pullsBefore;
  device.network.once(WAIT, (request) => dropped(request));
  device.network.once(WAIT, (request) => {
    pullsBefore = device.network.count('GET /sync');
    return answered(request, 410, { error: 'unknown_cursor', message: 'Sync from the start.' });
  });
  const stop = device.dispatch(keepUpToDate());
  await passTime(MINUTE_MS / 2);
  stop();
  expect(device.network.count('GET /sync')).toBe(pullsBefore + 1);
});

describe('over half an idle hour', () => {
  test.each([
    ['the server holds each request', undefined],
    ['a proxy cuts each one', (request) => dropped(request)],
    ['a proxy answers each one at once', (request) => answered(request, 200, { changed: true })],
  ])('no minute has more than five requests when %s', async (_name, answerWait) => {
    const server = await createServer();
    const times = [];
    function adapter(request) {
      times.push(Date.now());
      return ((request.url === '/sync/wait' && answerWait) || server.answer)(request);
    }
    const device = await createDevice('http://127.0.0.1', { network: { adapter } }).launch();
    await device.dispatch(acceptTokens('http://127.0.0.1', await server.newTokens()));
    const stop = device.dispatch(keepUpToDate());
    // The first two minutes are the start, and the time that it takes to back off.
    const idleFrom = Date.now() + 2 * MINUTE_MS;
    await passTime(32 * MINUTE_MS);
    stop();
    closeDevices();
    await server.stop();

    const idle = times.filter((time) => time >= idleFrom);
    const perMinute = idle.map(
      (start) => idle.filter((time) => time >= start && time < start + MINUTE_MS).length,
    );
    expect(idle.length).toBeGreaterThan(55);
    expect(Math.max(...perMinute)).toBeLessThanOrEqual(5);
  });
});
