import { aTask, dayIn } from '../support/records';
import { holds, setUpWorld } from './world';

const world = setUpWorld();

test('a proxy’s 410, which a browser may keep for good, does not outlast the proxy’s fault', async () => {
  const { page, press, see, account } = await world.signedInWith([
    aTask({ title: 'Run', dueDate: dayIn(0) }),
  ]);
  await see('Run');
  const { server } = world.server.app;
  const [serve] = server.listeners('request');
  let isBroken = true;
  server.removeListener('request', serve).on('request', (request, reply) => {
    if (isBroken && request.url === '/protocol') reply.writeHead(410).end('Gone');
    else serve(request, reply);
  });
  await page.reload();
  await see('Can’t sync just now – changes saved on this device');
  isBroken = false;
  await press('Run', 'checkbox');
  expect(await holds(account, { status: 'done' })).toMatchObject({ title: 'Run' });
});
