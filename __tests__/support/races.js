// Writers against one server process, or against several that share a database.
import { until } from './client.js';
import { aTask } from './records.js';
import { spawnServer } from './serverProcess.js';

const ids = (records) => records.map(({ id }) => id).sort();

/** Kills each of `servers` in turn during pushes, and puts a new one in its place. */
export async function lostToKills(kills, servers, env) {
  const tokens = await servers[0].newAccount();
  const acknowledged = [];
  for (let kill = 0; kill < kills; kill++) {
    const victim = kill % servers.length;
    let [isWriting, answered] = [true, 0];
    const writers = Array.from({ length: 4 }, async (_, writer) => {
      const account = servers[writer % servers.length].as(tokens);
      while (isWriting) {
        const tasks = Array.from({ length: 20 }, () => aTask());
        await account.seed(tasks);
        acknowledged.push(...tasks);
        if (writer % servers.length === victim) answered++;
      }
    });
    const ended = Promise.allSettled(writers);
    await until(() => answered > kill % 3);
    await servers[victim].stop('SIGKILL');
    isWriting = false;
    const survivors = (await ended).filter((_, writer) => writer % servers.length !== victim);
    servers[victim] = await spawnServer({ env });
    for (const { reason } of survivors) if (reason) throw reason;
  }
  const kept = new Set(ids(await servers[0].as(tokens).copies()));
  return ids(acknowledged).filter((id) => !kept.has(id));
}

/** Eight writers and a reader of small pages, whose requests go to each of `servers` in turn. */
export async function readBesideWriters(servers) {
  const tokens = await servers[0].newAccount();
  let turn = 0;
  const account = () => servers[turn++ % servers.length].as(tokens);
  const batches = Array.from({ length: 8 }, () => Array.from({ length: 60 }, () => aTask()));
  let isWriting = true;
  const writing = Promise.all(
    batches.map(async (tasks) => {
      for (const task of tasks) await account().seed([task]);
    }),
  ).finally(() => (isWriting = false));

  const read = [];
  for (let page = {}, isLast = false; !isLast || page.more;) {
    isLast = !isWriting;
    page = (await account().pull({ since: page.cursor, limit: 7 })).data;
    read.push(...page.changes.map(({ record }) => record));
  }
  await writing;
  return { written: ids(batches.flat()), read: ids(read) };
}
