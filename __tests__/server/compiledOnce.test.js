import { compiledOnce } from '../../server/database/compiledOnce';
import { openScratchDatabase } from '../support/storage';

let database, db;
beforeAll(async () => {
  database = await openScratchDatabase();
  db = database.db;
  const rows = [0, 1, 2, 3].map((expiresAt) => ({ hash: `${expiresAt}`, expiresAt }));
  await db.insertInto('deletedIdentities').values(rows).execute();
});
afterAll(() => database.close());

const times = (from) => from.selectFrom('deletedIdentities').select('expiresAt').orderBy('expiresAt');

test('a literal in a query stays what it is, on every call', async () => {
  const firstAfter = compiledOnce((from, time) => times(from).where('expiresAt', '>', time).limit(1));
  expect([await firstAfter(db, 0), await firstAfter(db, 2)]).toEqual([
    [{ expiresAt: 1 }],
    [{ expiresAt: 3 }],
  ]);
});

test('a query that computes with an argument is refused', async () => {
  const after = compiledOnce((from, time) => times(from).where('expiresAt', '>', time + 1));
  await expect(after(db, 0)).rejects.toThrow('must not look at its arguments');
});
