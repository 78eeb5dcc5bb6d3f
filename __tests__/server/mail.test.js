import { once } from 'node:events';
import { SMTPServer } from 'smtp-server';
import { PASSWORD, until } from '../support/client';
import { startServer } from '../support/server';

const email = 'ana+goals@example.com';
const received = [];
let smtp, server;

beforeEach(async () => {
  smtp = new SMTPServer({
    disabledCommands: ['STARTTLS'],
    onAuth: ({ username, password }, _session, done) =>
      done(null, password === 'p@ss' ? { user: username } : {}),
    async onData(stream, { envelope }, done) {
      const quotedPrintable = (await stream.toArray()).join('');
      received.push({
        to: envelope.rcptTo.map(({ address }) => address),
        text: quotedPrintable.replace(/[=]\r\n/g, '').replace(/[=]3D/g, '='),
      });
      done();
    },
  });
  await once(smtp.listen(0, '127.0.0.1'), 'listening');
  const SMTP_URL = `smtp://mailer:p%40ss@127.0.0.1:${smtp.server.address().port}`;
  server = await startServer({
    env: { SMTP_URL, MAIL_FROM: 'Goals <goals@example.com>', PUBLIC_URL: 'https://goals.example.com' },
  });
});
afterEach(async () => {
  await server.stop();
  smtp.close();
});

test('verification and reset links arrive by SMTP, work, and stay out of the log', async () => {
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

test('when SMTP is down the reply is still 202, and the log says why', async () => {
  await new Promise((resolve) => smtp.close(resolve));
  expect((await server.http.post('/auth/signup', { email, password: PASSWORD })).status).toBe(202);
  expect(await until(() => server.output().match(/Mail was not sent: .*/)?.[0])).toContain('ECONNREFUSED');
});
