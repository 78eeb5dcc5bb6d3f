import { once } from 'node:events';
import { writeFileSync } from 'node:fs';
import path from 'node:path';
import { generate as selfSigned } from 'selfsigned';
import { SMTPServer } from 'smtp-server';
import { PASSWORD, scratchFolder, until } from '../support/client';
import { startServer } from '../support/server';
import { spawnServer } from '../support/serverProcess';

const email = 'ana+goals@example.com';
const MAIL_FROM = 'Goals <goals@example.com>';
const NO_TLS = { disabledCommands: ['STARTTLS'] };
let scratch, certificate, trusting, smtp, server, logins, received;

beforeAll(async () => {
  scratch = scratchFolder();
  const extensions = [{ name: 'subjectAltName', altNames: [{ type: 7, ip: '127.0.0.1' }] }];
  const pems = await selfSigned([{ name: 'commonName', value: 'test' }], { algorithm: 'sha256', extensions });
  certificate = { cert: pems.cert, key: pems.private };
  trusting = { NODE_EXTRA_CA_CERTS: path.join(scratch.folder, 'cert.pem') };
  writeFileSync(trusting.NODE_EXTRA_CA_CERTS, pems.cert);
});
afterAll(() => scratch.remove());
afterEach(async () => {
  await server.stop();
  smtp.close();
});

/** A mail server on loopback that would take a password in clear. Returns the settings that use it. */
async function startSmtp(options, { scheme = 'smtp', host = '127.0.0.1', query = '' } = {}) {
  [logins, received] = [[], []];
  smtp = new SMTPServer({
    ...certificate,
    allowInsecureAuth: true,
    disableReverseLookup: true,
    onAuth({ username, password }, { secure }, done) {
      logins.push({ secure });
      done(null, password === 'p@ss' ? { user: username } : {});
    },
    async onData(stream, { envelope, secure }, done) {
      const quotedPrintable = (await stream.toArray()).join('');
      const text = quotedPrintable.replace(/[=]\r\n/g, '').replace(/[=]3D/g, '=');
      received.push({ to: envelope.rcptTo.map(({ address }) => address), text, secure });
      done(options.refusal?.(text));
    },
    ...options,
  }).on('error', () => {}); // A client that distrusts the certificate hangs up in mid-handshake.
  await once(smtp.listen(0, '127.0.0.1'), 'listening');
  return { SMTP_URL: `${scheme}://mailer:p%40ss@${host}:${smtp.server.address().port}${query}`, MAIL_FROM };
}

const signUp = () => server.http.post('/auth/signup', { email, password: PASSWORD });

/** Signs up, and returns the log's reason that no mail went out. */
async function failure() {
  expect((await signUp()).status).toBe(202);
  return until(() => server.output().match(/Mail was not sent: .*/)?.[0]);
}

test('verification and reset links arrive by SMTP, work, and stay out of the log', async () => {
  server = await startServer({
    env: { ...(await startSmtp(NO_TLS)), PUBLIC_URL: 'https://goals.example.com' },
  });
  for (const [ask, spend, password] of [
    ['/auth/signup', '/auth/verify', PASSWORD],
    ['/auth/password-reset', '/auth/password-reset/confirm', 'a new password'],
  ]) {
    await server.http.post(ask, { email, password }, { headers: { host: 'elsewhere.example' } });
    const { to, text } = await until(() => received.pop());
    expect([to, text]).toEqual([[email], expect.stringContaining('From: Goals <goals@example.com>')]);
    const [, token] = text.match(`https://goals.example.com${spend}\\?token=([\\w-]+)`);
    await server.http.post(spend, { token, password });
    expect((await server.logIn(email, password)).user.email).toBe(email);
    expect(server.output()).not.toContain(token);
  }
});

describe.each([
  ['implicit TLS', { secure: true }, 'smtps'],
  ['STARTTLS', {}, 'smtp'],
])('over %s', (_name, options, scheme) => {
  test('the password and a working link travel encrypted', async () => {
    server = await spawnServer({ env: { ...(await startSmtp(options, { scheme })), ...trusting } });
    await signUp();
    const { text, secure } = await until(() => received.pop());
    expect([logins, secure]).toEqual([[{ secure: true }], true]);
    const [, token] = text.match(/token=([\w-]+)/);
    expect((await server.http.post('/auth/verify', { token, password: PASSWORD })).status).toBe(200);
  });

  test('an untrusted certificate gets neither', async () => {
    server = await startServer({ env: await startSmtp(options, { scheme }) });
    expect(await failure()).toMatch(/self.signed certificate/);
    expect([logins, received]).toEqual([[], []]);
  });
});

test.each([
  ['smtp', '', 'STARTTLS'],
  ['smtp', '?requireTLS=false&ignoreTLS=true&opportunisticTLS=true', 'STARTTLS'],
  ['smtps', '', 'SSL'],
])('a host off loopback that offers no TLS gets nothing from %s://…%s', async (scheme, query, reason) => {
  server = await startServer({
    env: await startSmtp(NO_TLS, { scheme, host: 'mail.invalid', query }),
    // The settings are read for a remote host, and then pointed at the one here.
    adjust: (settings) => (settings.smtp.url = settings.smtp.url.replace('mail.invalid', '127.0.0.1')),
  });
  expect(await failure()).toContain(reason);
  expect([logins, received]).toEqual([[], []]);
});

test.each([
  ['the password', { onAuth: (_login, _session, done) => done(new Error('Bad login')) }, 'Bad login'],
  ['the recipient', { onRcptTo: (_to, _session, done) => done(new Error('No such user')) }, 'No such user'],
  ['the mail, quoting it', { refusal: (text) => new Error(`Spam: ${text.match(/http\S+/)}`) }, 'token=…'],
])('when SMTP refuses %s, the log says so and sign-in claims no mail', async (_name, options, reason) => {
  server = await startServer({ env: await startSmtp({ ...NO_TLS, ...options }) });
  expect(await failure()).toContain(reason);
  expect(server.output()).not.toMatch(/token=\w|p@ss|p%40ss/);
  const { message } = (await server.http.post('/auth/login', { email, password: PASSWORD })).data;
  expect(message).toBe('Verify your email first. If no link has arrived, ask for a new one.');
});

test('a new link can be asked for after a refusal, and the reply does not wait for SMTP', async () => {
  const waiting = [];
  const onConnect = (_session, done) => waiting.push(done);
  server = await startServer({ env: await startSmtp({ ...NO_TLS, onConnect }) });
  await signUp();
  (await until(() => waiting.pop()))(new Error('Not now'));

  expect((await server.http.post('/auth/verification', { email })).status).toBe(202);
  (await until(() => waiting.pop()))();
  expect((await until(() => received.pop())).text).toContain('/auth/verify?token=');
});

test('when SMTP is down the reply is still 202, and the log says why', async () => {
  server = await startServer({ env: await startSmtp(NO_TLS) });
  await new Promise((resolve) => smtp.close(resolve));
  expect(await failure()).toContain('ECONNREFUSED');
});
