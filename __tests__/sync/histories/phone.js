// A device whose network, clock and disk do what the history tells them.
import { acceptTokens } from '../../../src/redux/account';
import { createDevice } from '../../support/device';
import { answered, dropped } from '../../support/network';
import { createPerson } from './person';

const DAY_MS = 86_400_000;
const STOPPED_CLOCK = new Date('2027-01-01T00:00:00Z');

export async function createPhone(server, ledger) {
  let fates = [];
  let isOnline = true;
  let clockError = 0;
  let isDiskStalled = false;
  /** Lets through the message that the network is holding. */
  let release = null;
  let interrupt = () => {};

  const hold = () =>
    new Promise((resolve) => {
      release = resolve;
      interrupt();
    });
  const deliver = (request) => server.answer(request);
  const FATES = {
    delivered: deliver,
    lostRequest: (request) => dropped(request),
    lostReply: (request) => deliver(request).finally(() => dropped(request)),
    timeout: (request) => deliver(request).finally(() => dropped(request, 'ECONNABORTED')),
    serverError: (request) => answered(request, 503),
    heldRequest: (request) => hold().then(() => deliver(request)),
    heldReply: (request) => deliver(request).finally(hold),
    crashBeforeReply: (request) => deliver(request).finally(() => new Promise(() => interrupt('crash'))),
  };
  const adapter = (request) => (isOnline ? FATES[fates.shift() ?? 'delivered'](request) : dropped(request));
  const device = createDevice('http://127.0.0.1', { network: { adapter } });

  const { setMany } = device.disk.storage;
  device.disk.storage.setMany = (batch) => {
    if (isDiskStalled) return new Promise(() => interrupt());
    ledger.noteSaved(batch);
    return setMany(batch);
  };

  /** Runs until the device has synced and saved, or is stuck on something that the history holds. */
  async function run(start) {
    const stuck = new Promise((resolve) => (interrupt = resolve));
    await start?.();
    const outcome = await Promise.race([device.sync().then(device.store.save), stuck]);
    if (outcome === 'crash') await restart();
  }

  async function restart() {
    [fates, release, isDiskStalled] = [[], null, false];
    const wasOnline = isOnline;
    isOnline = false;
    await device.launch();
    await device.sync();
    isOnline = wasOnline;
  }

  async function sync(newFates) {
    // A stalled disk is the moment before a crash.
    if (isDiskStalled) return restart();
    fates = [...newFates];
    if (release) return run(() => (release = void release()));
    if (device.state().workspace.isSignedIn) return run();
    return run(async () => device.dispatch(acceptTokens(await server.newTokens())));
  }

  await restart();
  const person = createPerson(device, ledger);
  const steps = {
    sync: (step) => sync(step.fates),
    release: () => release && sync([]),
    restart,
    toggleNetwork: () => (isOnline = !isOnline),
    setClock: ({ days }) => (clockError = days),
    stallDisk: () => (isDiskStalled = true),
  };

  return {
    device,
    settle() {
      isOnline = true;
      return sync([]);
    },
    async take(step) {
      if (steps[step.kind]) return steps[step.kind](step);
      const now = Date.now();
      jest.setSystemTime(clockError === 'stopped' ? STOPPED_CLOCK : now + clockError * DAY_MS);
      person[step.kind](step);
      jest.setSystemTime(now);
      if (!isDiskStalled) await device.store.save();
    },
  };
}
