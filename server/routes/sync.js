import * as v from 'valibot';
import { LIMITS } from '../../src/domain/limits.js';
import { LONGEST_WAIT_MS } from '../../src/domain/protocol.js';
import { uuid } from '../../src/domain/schemas.js';
import { shareCommits } from '../database/shareCommits.js';
import { ApiError, parseRequest } from '../errors.js';
import { readCursor, readPosition } from '../sync/marks.js';
import { pull } from '../sync/pull.js';
import { push } from '../sync/push.js';
import { createWaitingRoom } from '../sync/waiting.js';

// Only what is needed to answer at all. Any other fault rejects just the change that has it.
const pushSchema = v.object({
  changes: v.array(v.looseObject({ id: uuid })),
  mark: v.nullish(v.string()),
  since: v.nullish(v.string()),
});
const waitSchema = v.object({ since: v.string() });

const A_LIMIT = `Expected a whole number from 1 to ${LIMITS.recordsPerPage}.`;
const pullSchema = v.object({
  since: v.optional(v.string()),
  mark: v.optional(v.string()),
  limit: v.pipe(
    v.optional(v.string(A_LIMIT), String(LIMITS.recordsPerPage)),
    v.transform(Number),
    v.check((limit) => Number.isInteger(limit) && limit >= 1 && limit <= LIMITS.recordsPerPage, A_LIMIT),
  ),
});

/** @type {import('../app.js').Routes} */
export async function syncRoutes(app, { db, settings }) {
  const limitByAccount = app.rateLimit({
    max: settings.syncRateLimit,
    keyGenerator: (request) => request.getDecorator('userId'),
  });
  app.addHook('onRequest', limitByAccount);
  const inSharedCommit = shareCommits(db);
  const startedAt = Date.now();
  const waitingRoom = createWaitingRoom();
  app.addHook('preClose', async () => waitingRoom.wakeAll());

  app.post('/sync', { bodyLimit: LIMITS.pushBytes }, async (request) => {
    const body = parseRequest(pushSchema, request.body);
    if (body.changes.length > LIMITS.changesPerPush) {
      throw new ApiError(413, 'too_large', `Send at most ${LIMITS.changesPerPush} changes at a time.`);
    }
    const userId = /** @type {string} */ (request.getDecorator('userId'));
    const answer = await inSharedCommit((transaction) => push(transaction, userId, body, startedAt));
    if (answer?.results.some(({ status }) => status === 'applied')) waitingRoom.wake(userId);
    return answer;
  });

  app.get('/sync/wait', async (request, reply) => {
    const userId = /** @type {string} */ (request.getDecorator('userId'));
    const { after, mark } = readCursor(parseRequest(waitSchema, request.query).since);
    const hasChanged = async () => (await readPosition(db, userId, [mark])).counter > after;
    // Entered before the first look, so that no push can fall between the two.
    const { woken, leave } = waitingRoom.enter(userId, LONGEST_WAIT_MS);
    reply.raw.once('close', leave);
    if (!(await hasChanged())) await woken;
    leave();
    return { changed: !reply.raw.destroyed && (await hasChanged()) };
  });

  app.get('/sync', async (request, reply) => {
    const query = parseRequest(pullSchema, request.query);
    const page = await db
      .transaction()
      .execute((transaction) => pull(transaction, request.getDecorator('userId'), query));
    return reply.type('application/json; charset=utf-8').send(page);
  });
}
