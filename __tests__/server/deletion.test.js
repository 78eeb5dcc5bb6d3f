import { cleanUp } from '../../server/database/cleanUp';
import { closeAccount } from '../../server/auth/accounts';
import { TABLES } from '../../server/database/tables';
import { aGoal, aNote, aTask, deleteOf, upsert } from '../support/records';
import { startServer } from '../support/server';

const DAY = 86_400_000;
let server, account;
beforeEach(async () => {
  server = await startServer();
  account = await server.newAccount('leaving@example.com');
});
afterEach(() => {
  jest.restoreAllMocks();
  return server.stop();
});

const rowsOf = (table) => server.db.selectFrom(table).selectAll().execute();
const isStored = async (text) => JSON.stringify(await Promise.all(TABLES.map(rowsOf))).includes(text);

describe('deleting an account', () => {
  beforeEach(() => account.seed(Array.from({ length: 3000 }, () => aTask())));

  test('removes all its rows, and answers other people meanwhile', async () => {
    const other = await server.newAccount();
    const seen = new Set();
    let isDeleting = true;
    const deletion = server.http
      .delete('/account', { headers: account.headers })
      .finally(() => (isDeleting = false));
    while (isDeleting) {
      await other.seed([aTask()]);
      seen.add(
        (await server.db.selectFrom('records').select('id').where('userId', '=', account.user.id).execute())
          .length,
      );
    }
    expect((await deletion).status).toBe(204);
    expect([...seen].some((left) => left > 0 && left < 3000)).toBe(true);
    expect([await isStored(account.user.id), await isStored('leaving@')]).toEqual([false, false]);
  });

  test('that was cut short leaves it closed and its address free, and clean-up finishes it', async () => {
    await closeAccount(server.db, account.user.id);
    expect((await account.pull()).status).toBe(401);
    expect((await server.http.post('/auth/account-status', { userId: account.user.id })).data).toEqual({
      exists: false,
    });
    expect(await (await server.newAccount('leaving@example.com')).copies()).toEqual([]);
    await cleanUp(server.database, console.error);
    expect(await isStored(account.user.id)).toBe(false);
  });
});

describe('a copy that a change overwrote unseen', () => {
  let note, overwrite, mark;
  beforeEach(async () => {
    note = aNote(aGoal(), { body: 'overwritten' });
    overwrite = upsert({ ...note, version: 2, body: 'rival' });
    ({ mark } = (await account.push([upsert(note)])).data);
    await account.push([overwrite]);
  });
  const cleanUpAfter = (ms) => {
    jest.spyOn(Date, 'now').mockReturnValue(Date.now() + ms);
    return cleanUp(server.database, console.error);
  };

  test('is kept until the device that sent the change shows that it had the reply', async () => {
    const other = await server.logIn(account.user.email);
    await other.pull({ mark: (await other.push([deleteOf(overwrite.payload)])).data.mark });
    await account.pull({ mark });
    const { data } = await account.push([overwrite]);
    expect(data.results[0].replaced.body).toBe('overwritten');

    const [before] = await rowsOf('users');
    await account.pull({ mark: data.mark });
    expect(await isStored('overwritten')).toBe(false);
    expect((await rowsOf('users'))[0].bytes).toBe(
      before.bytes - JSON.stringify(data.results[0].replaced).length,
    );
    expect((await account.push([overwrite])).data.results[0].status).toBe('applied');
  });

  test('goes unclaimed after 90 days if its record was deleted', async () => {
    await account.push([deleteOf(overwrite.payload)]);
    await cleanUpAfter(89 * DAY);
    expect(await isStored('overwritten')).toBe(true);
    await cleanUpAfter(DAY);
    expect(await isStored('overwritten')).toBe(false);
  });

  test('waits for a device for as long as its record lives', async () => {
    await cleanUpAfter(900 * DAY);
    expect(await isStored('overwritten')).toBe(true);
  });
});
