import { compiledOnce } from '../../server/database/compiledOnce';
import { openDatabase } from '../../server/database/open';

let db;
beforeAll(async () => {
  db = await openDatabase(':memory:');
  await db
    .insertInto('pendingScrubs')
    .values([0, 1, 2, 3].map((requestedAt) => ({ requestedAt })))
    .execute();
});
afterAll(() => db.destroy());

const times = (database) => database.selectFrom('pendingScrubs').select('requestedAt').orderBy('requestedAt');

test('a literal in a query stays what it is, on every call', async () => {
  const firstAfter = compiledOnce((database, time) =>
    times(database).where('requestedAt', '>', time).limit(1),
  );
  expect([await firstAfter(db, 0), await firstAfter(db, 2)]).toEqual([
    [{ requestedAt: 1 }],
    [{ requestedAt: 3 }],
  ]);
});

test('a query that computes with an argument is refused', async () => {
  const after = compiledOnce((database, time) => times(database).where('requestedAt', '>', time + 1));
  await expect(after(db, 0)).rejects.toThrow('must not look at its arguments');
});
