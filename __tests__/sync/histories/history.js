import { closeDevices } from '../../support/device';
import { createLedger } from './ledger';
import { makeRecord } from './person';
import { createPhone } from './phone';
import { createServer } from './server';

const ACCESS_TOKEN_MS = 15 * 60_000;
const MOST_ROUNDS = 10;

export async function runHistory(steps) {
  jest.setSystemTime(new Date('2027-01-05T12:00:00Z'));
  const ledger = createLedger();
  const server = await createServer();
  const phones = [];
  while (phones.length < 3) phones.push(await createPhone(server, ledger));
  const devices = phones.map(({ device }) => device);

  /** Syncs everyone in turn until a whole round changes nothing. */
  async function settle() {
    for (let round = 0; round < MOST_ROUNDS; round++) {
      const before = devices.map((device) => device.state().workspace);
      for (const phone of phones) await phone.settle();
      if (devices.every((device, index) => device.state().workspace === before[index])) return;
    }
    throw new Error('Sync does not come to rest.');
  }

  const worldSteps = {
    expireTokens: () => jest.setSystemTime(Date.now() + ACCESS_TOKEN_MS),
    backUp: server.backUp,
    async restore() {
      // Stopping the server ends the requests that are under way.
      for (const phone of phones) await phone.take({ kind: 'restart' });
      ledger.keepOnly(devices.map(({ disk }) => disk.text()));
      await server.restore();
    },
  };

  try {
    await phones[0].settle();
    const goal = makeRecord('goal', null, ledger);
    devices[0].save(goal);
    for (const entity of ['milestone', 'milestone', 'task', 'note', 'checkIn'])
      devices[0].save(makeRecord(entity, goal, ledger));
    await settle();

    for (const step of steps) {
      jest.setSystemTime(Date.now() + 1000);
      await (worldSteps[step.kind] ?? phones[step.device].take)(step);
    }
    await settle();
    // What counts is what the disks hold.
    for (const phone of phones) await phone.take({ kind: 'restart' });
    ledger.check(devices, await server.copies());
  } finally {
    closeDevices();
    await server.stop();
    jest.clearAllTimers();
  }
}
