import { randomUUID } from 'node:crypto';
import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { createTransport } from 'nodemailer';

const MAILS = {
  verify: {
    subject: 'Verify your email for Goal Workspace',
    intro: 'Open this link to finish creating your account. It works for up to 24 hours:',
  },
  reset: {
    subject: 'Reset your Goal Workspace password',
    intro: 'Open this link within 30 minutes to choose a new password:',
  },
  alreadyRegistered: {
    subject: 'You already have a Goal Workspace account',
    intro:
      'This address already has an account, and nothing about it has changed. Sign in, or use "Forgot password":',
  },
};

/**
 * @param {import('./settings.js').Settings} settings
 * @param {(line: string) => void} log
 */
export function createMailer({ smtp, dataDir }, log) {
  const transport = smtp && createTransport(smtp.url, { from: smtp.from });
  /** @type {Set<Promise<unknown>>} */
  const underWay = new Set();

  /**
   * @param {keyof typeof MAILS} kind
   * @param {string} address
   * @param {string} link
   */
  async function deliver(kind, address, link) {
    const { subject, intro } = MAILS[kind];
    const text = `${intro}\n\n${link}\n\nIf you did not ask for this, you can ignore it.\n`;
    if (transport) return transport.sendMail({ to: { name: '', address }, subject, text });

    const outbox = path.join(dataDir, 'outbox');
    mkdirSync(outbox, { recursive: true });
    const file = path.join(outbox, `${Date.now()}-${randomUUID()}.txt`);
    writeFileSync(file, `To: ${address}\nSubject: ${subject}\n\n${text}`);
    log(`${subject}: ${link}`);
  }

  return {
    /**
     * Sends in the background, so that neither a reply nor its timing tells who has an account.
     * @param {Parameters<typeof deliver>} mail
     */
    send(...mail) {
      const sending = deliver(...mail)
        // A mail server's refusal may quote the link.
        .catch(({ message }) => log(`Mail was not sent: ${message.replace(/token=\S*/g, 'token=…')}`))
        .finally(() => underWay.delete(sending));
      underWay.add(sending);
    },
    finish: () => Promise.all(underWay),
  };
}
