import { closeDevices, signedInDevice } from './device';
import { startServer } from './server';

/** Call once at the top of a file. `devicesWith` then gives a new account's devices, synced. */
export function setUpDevices() {
  const world = {
    server: null,
    account: null,
    async devicesWith(records, count = 2) {
      world.account = await world.server.newAccount();
      await world.account.seed(records);
      const devices = [];
      while (devices.length < count) devices.push(await signedInDevice(world.server, world.account));
      return devices;
    },
  };
  beforeAll(async () => {
    world.server = await startServer();
  });
  afterEach(closeDevices);
  afterAll(() => world.server.stop());
  return world;
}

export async function syncInTurn(...devices) {
  for (const device of devices) await device.sync();
}
