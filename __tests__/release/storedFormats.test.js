// Each folder of fixtures is what one release stored for one account. Add a folder for each release
// that changes a format, and never edit one.
import { readdirSync, readFileSync } from 'node:fs';
import Sqlite from 'better-sqlite3';
import { exportWorkspace } from '../../src/redux/exportWorkspace';
import { FORMAT } from '../../src/redux/storage/migrations';
import { holdClock } from '../support/clock';
import { closeDevices, createDevice } from '../support/device';
import { createDisk } from '../support/disk';
import { upsert } from '../support/records';
import { startServer } from '../support/server';

const FIXTURES = '__tests__/release/fixtures';
const SERVER_THEN = 'http://127.0.0.1:3000';

holdClock();

test('a copy that a 0.1.0 server still owed to a device is given to it, and counts against the quota', async () => {
  const sqlite = new Sqlite(readFileSync(`${FIXTURES}/0.1.0/workspace.sqlite`));
  const { userId, json } = sqlite.prepare("select * from records where entity = 'note'").get();
  const change = upsert(JSON.parse(json));
  const replaced = { ...change.payload, body: 'Overwritten. '.repeat(1000) };
  sqlite.prepare('insert into receipts values (?, ?, ?)').run(userId, change.id, JSON.stringify(replaced));
  const server = await startServer({ file: sqlite.serialize() });
  const { email, bytes } = await server.db.selectFrom('users').selectAll().executeTakeFirst();
  const { data } = await (await server.logIn(email)).push([change]);
  await server.stop();
  expect([data.results[0].replaced, bytes > replaced.body.length]).toEqual([replaced, true]);
});

describe.each(readdirSync(FIXTURES))('what %s stored', (release) => {
  const read = (name) => readFileSync(`${FIXTURES}/${release}/${name}`);
  const exported = { ...JSON.parse(read('export.json')), exportedAt: expect.any(String) };
  const { format } = JSON.parse(JSON.parse(read('device.json')).header);
  let server, device;
  const storedDisk = () =>
    createDisk(JSON.parse(`${read('device.json')}`.replaceAll(SERVER_THEN, server.url)));
  beforeEach(async () => {
    server = await startServer({ file: read('workspace.sqlite') });
    device = createDevice(server.url, { disk: storedDisk() });
    await (await device.launch()).sync();
  });
  afterEach(() => {
    closeDevices();
    return server.stop();
  });

  test('opens whole on the device, and exports the same', async () => {
    await device.dispatch(exportWorkspace());
    expect(device.exported).toEqual(exported);
    expect([device.queue().length, device.notices().length, exported.drafts.length]).toEqual([2, 1, 1]);
  });

  test('opens the same from what this release stored in its place', async () => {
    await device.store.save();
    expect(JSON.parse(device.disk.values.header).format).toBe(FORMAT);
    const queue = device.queue();
    await (await device.launch()).dispatch(exportWorkspace());
    expect([device.exported, device.queue()]).toEqual([exported, queue]);
  });

  for (const survivors of format < FORMAT ? [0, 1] : [])
    test(`is still whole after a migration that stopped at write ${survivors}`, async () => {
      const disk = storedDisk();
      const killed = new Promise((resolve) => {
        disk.beforeWrite = async () => disk.writes.length === survivors && new Promise(() => resolve());
      });
      const phone = await createDevice(server.url, { disk }).launch();
      await killed;
      disk.beforeWrite = async () => {};
      await (await phone.launch()).dispatch(exportWorkspace());
      expect([phone.exported, phone.queue().length]).toEqual([exported, 2]);
    });

  test('opens on the server, where sync carries on from where it was', async () => {
    await device.signIn(exported.user.email);
    expect([device.queue(), device.notices().length, server.output().includes(' 410 ')]).toEqual([
      [],
      1,
      false,
    ]);
    const records = ['goals', 'milestones', 'tasks', 'checkIns', 'notes'].flatMap((list) => exported[list]);
    expect(await (await server.logIn(exported.user.email)).copies()).toEqual(expect.arrayContaining(records));
  });
});
