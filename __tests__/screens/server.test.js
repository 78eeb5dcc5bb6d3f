// Pointing the phone app at a server.
import { createServer } from 'node:http';
import { screen, waitFor } from '@testing-library/react-native';
import { device } from '../../src/services/device';
import { savedRefreshToken, SECRET_TITLE, withSecretTask } from '../support/account';
import {
  control,
  field,
  launch,
  notBusy,
  onServer,
  press,
  restart,
  see,
  setUpApp,
  signIn,
  tick,
  type,
  untilIdle,
  world,
} from '../support/app';
import { dropped } from '../support/network';
import { phone } from '../support/phone';
import { startServer } from '../support/server';

setUpApp();
let other;
beforeEach(async () => void (other = await startServer()));
afterEach(() => other.stop());

async function choose(address) {
  await type('Server address', address);
  await press('Use this server');
}

async function moveTo(address) {
  await press('Settings');
  await press('Change server');
  await press('Sign out and change');
  await control('button', 'Sign in');
  await press('Change server');
  await choose(address);
}

const sentTo = (url) => phone.network.requests.filter(({ baseURL }) => baseURL === url);

test('an address as people type it is used, and kept through a restart and a sign-out', async () => {
  const { user } = await other.newAccount();
  launch();
  await see(`Server: ${world.server.url}`);
  await type('Password', 'meant for the first server');
  await press('Change server');
  await choose(`  HTTP://127.0.0.1:${other.port}/ `);
  await see(`Server: ${other.url}`);
  expect(await field('Password')).toHaveDisplayValue('');
  await waitFor(() => expect(phone.disk.values.header).toContain(other.url));
  restart();
  await signIn(user.email);
  await press('Settings');
  await see(`Server: ${other.url}`);
  await press('Sign out');
  await control('button', 'Sign in');
  await see(`Server: ${other.url}`);
});

test('an address that cannot be used gets its cause, and changes nothing', async () => {
  const blog = createServer((request, reply) => reply.writeHead(blog.status).end('<html>My blog</html>'));
  await new Promise((resolve) => blog.listen(0, '127.0.0.1', resolve));
  launch();
  await press('Change server');
  await choose('me@example.com');
  await see('Enter an address such as goals.example.com.');
  await choose('http://goals.example.com');
  await see(/^http:\/\/goals.example.com is not encrypted/);
  phone.network.once('GET /auth/providers', (request) => dropped(request));
  await choose(other.url);
  await see(/^No connection to http:\/\/127/);
  for (const [status, cause] of [
    [200, /is not a Goal Workspace server/],
    [502, /answered with error 502/],
    [404, /is not a Goal Workspace server/],
  ]) {
    blog.status = status;
    await choose(`127.0.0.1:${blog.address().port}`);
    await see(cause);
  }
  blog.closeAllConnections();
  blog.close();
  await press('Back');
  await see(`Server: ${world.server.url}`);
});

test('a workspace and its token reach another server only when the person says so', async () => {
  const { user } = await withSecretTask();
  const refreshToken = savedRefreshToken();
  world.account = await other.newAccount(user.email);
  await moveTo(other.url);
  await signIn(user.email);
  await see(new RegExp(`Uploading sends all of it to ${other.url}`));
  await press('Cancel');
  await untilIdle();
  expect(await world.account.copies()).toEqual([]);

  await notBusy('Sign in');
  await press('Sign in');
  await press('Upload it');
  await onServer({ title: SECRET_TITLE });
  expect(JSON.stringify(sentTo(other.url))).not.toContain(refreshToken);
  expect((await world.server.http.post('/auth/refresh', { refreshToken })).status).toBe(401);
});

test('the same account at a new address is asked about too, and then carries on', async () => {
  const { user } = await withSecretTask();
  await moveTo(`localhost:${world.server.port}`);
  await signIn(user.email);
  await press('Upload it');
  await tick(SECRET_TITLE);
  await onServer({ status: 'done', version: 2 });
});

test('a later build with another default keeps to the workspace’s own server', async () => {
  await withSecretTask();
  device.server.baseURL = other.url;
  restart();
  await tick(SECRET_TITLE);
  await onServer({ status: 'done' });
  expect(sentTo(other.url)).toEqual([]);
});

test('a workspace and token from 0.1.0, which name no server, take the default and then keep it', async () => {
  await withSecretTask();
  screen.unmount();
  const withoutServer = (json) => JSON.stringify({ ...JSON.parse(json), serverUrl: undefined });
  phone.disk.values.header = withoutServer(phone.disk.values.header);
  phone.keychain.set('signIn', withoutServer(phone.keychain.get('signIn')));
  launch();
  await tick(SECRET_TITLE);
  await onServer({ status: 'done' });
  expect([phone.disk.values.header, phone.keychain.get('signIn')]).toEqual(
    Array(2).fill(expect.stringContaining(world.server.url)),
  );
});
