import { setTimeout as sleep } from 'node:timers/promises';
import { setTaskDone } from '../../src/redux/edits/tasks';
import { remove } from '../../src/redux/edits/write';
import { until } from '../support/client';
import { aGoal, aNote, aTask } from '../support/records';
import { setUpDevices } from '../support/syncWorld';

const world = setUpDevices();
const largestValue = ({ values }) =>
  Math.max(...Object.values(values).map((value) => Buffer.byteLength(value)));

async function offlineDeviceWith(records) {
  const [device] = await world.devicesWith(records, 1);
  device.network.isOnline = false;
  await device.store.save();
  device.disk.writes.length = 0;
  return device;
}

test.each([
  ['spread out', (id) => id],
  ['all in one bucket', (id) => `${id.slice(0, -2)}00`],
])('case 22: 330 full notes, %s and all queued, come back after a restart', async (_name, place) => {
  const goal = aGoal();
  const device = await offlineDeviceWith([goal]);
  const notes = Array.from({ length: 330 }, (_, index) =>
    aNote(goal, { body: `${index}`.padEnd(4) + '🌱'.repeat(19_996) }),
  );
  for (const note of notes) device.save({ ...note, id: place(note.id) });
  await device.store.save();
  const { tables } = device.state().workspace;
  expect(largestValue(device.disk)).toBeLessThan(1e6);

  await device.launch();
  expect(device.queue()).toHaveLength(330);
  expect(JSON.stringify(device.state().workspace.tables) === JSON.stringify(tables)).toBe(true);

  device.network.isOnline = true;
  await device.sync();
  expect(await world.account.copies()).toHaveLength(331);
  for (const { id } of device.all('note')) device.dispatch(remove('note', id));
  await device.store.save();
  expect(device.disk.text().includes('🌱')).toBe(false);
});

test('case 23: a slow read is waited for', async () => {
  const device = await offlineDeviceWith([aGoal()]);
  device.disk.beforeRead = () => sleep(6000);
  await device.launch();
  expect([device.all('goal').length, device.disk.writes]).toEqual([1, []]);
});

const inFormat = (format) => (disk) =>
  (disk.values.header = disk.values.header.replace('"format":1', `"format":${format}`));

test.each([
  ['the read throws', 'unreadable', (disk) => (disk.beforeRead = () => Promise.reject(new Error('I/O')))],
  ['a bucket is damaged', 'unreadable', (disk) => (disk.values['goal/0/0'] = '[{"id":')],
  ['the header is missing', 'unreadable', (disk) => delete disk.values.header],
  ['it cannot be migrated', 'unreadable', inFormat(0)],
  ['its format is newer', 'newerFormat', inFormat(2)],
])('case 23: when %s, nothing is written', async (_name, storage, damage) => {
  const device = await offlineDeviceWith([aGoal()]);
  damage(device.disk);
  await device.launch();
  await device.sync();
  await device.store.save();
  expect([device.state().status.storage, device.disk.writes]).toEqual([storage, []]);
});

test('case 24: a change that is not on the disk is not sent', async () => {
  const task = aTask();
  const [device] = await world.devicesWith([task], 1);
  device.disk.beforeWrite = () => Promise.reject(new Error('Disk full'));
  device.dispatch(setTaskDone(task.id, true));
  await device.sync();
  expect([device.state().status.isWriteFailing, device.network.count('POST /sync')]).toEqual([true, 0]);

  device.disk.beforeWrite = async () => {};
  await until(async () => (await world.account.copies())[0].status === 'done');
  expect(device.state().status.isWriteFailing).toBe(false);
});

test('a slow write is not overtaken by a later one', async () => {
  const goal = aGoal();
  const device = await offlineDeviceWith([goal]);
  const delays = [50];
  device.disk.beforeWrite = () => sleep(delays.pop() ?? 0);
  device.save(goal, { title: 'First' });
  await sleep(5);
  device.save(goal, { title: 'Second' });
  await device.store.save();
  await sleep(60);
  expect((await device.launch()).get(goal).title).toBe('Second');
});

test('a tap writes its record and its change together, and no other bucket', async () => {
  const tasks = Array.from({ length: 600 }, () => aTask());
  const device = await offlineDeviceWith(tasks);
  device.dispatch(setTaskDone(tasks[0].id, true));
  await device.store.save();
  const tablesWritten = device.disk.writes.map((batch) => Object.keys(batch).map((key) => key.split('/')[0]));
  expect(tablesWritten).toEqual([['header', 'task', 'queue']]);
});

test('starting and syncing with nothing new writes nothing', async () => {
  const device = await offlineDeviceWith([aGoal(), aTask()]);
  device.network.isOnline = true;
  await device.launch();
  await device.sync();
  await device.store.save();
  expect(device.disk.writes).toEqual([]);
});
