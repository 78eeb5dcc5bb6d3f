// The few pages that are not part of the app: those that mailed links open, and errors met in a browser.

/** @import { FastifyReply, FastifyRequest } from 'fastify' */

const FORM_TYPE = 'application/x-www-form-urlencoded';

const STYLE = `
:root { color-scheme: light dark; --ground: #f6f5f1; --surface: #fff; --text: #1b1f1d; --muted: #5c6560;
  --control: #7c857f; --accent: #176b52; --on-accent: #fff; --danger: #b3321f }
@media (prefers-color-scheme: dark) { :root { --ground: #111513; --surface: #1b211e; --text: #ecefec;
  --muted: #a0aaa4; --control: #7f8a84; --accent: #63d0a7; --on-accent: #0b1f18; --danger: #ff8f7d } }
body { margin: 0; background: var(--ground); color: var(--text); font: 16px/1.4 system-ui, sans-serif }
main { max-width: 420px; margin: 8vh auto 0; padding: 16px; overflow-wrap: anywhere }
h1 { font-size: 28px; margin: 0 0 8px }
p { color: var(--muted); margin: 0 0 8px }
strong { color: var(--text); font-weight: 600 }
label { display: block; margin: 16px 0 4px; color: var(--muted); font-size: 13px; font-weight: 600 }
input, button, a { box-sizing: border-box; display: block; width: 100%; padding: 13px 16px; border-radius: 10px; font: inherit }
input { border: 1px solid var(--control); background: var(--surface); color: inherit }
input[aria-invalid] { border-color: var(--danger) }
button, a { margin-top: 16px; border: 0; background: var(--accent); color: var(--on-accent); font-weight: 600;
  text-align: center; text-decoration: none; cursor: pointer }
button:active, a:active { opacity: 0.7 }
#reveal { width: auto; margin: 0; padding-inline: 0; background: none; color: var(--accent) }
[hidden] { display: none }
[role=alert] { margin: 4px 0 0; color: var(--danger); font-size: 13px }`;

/** A file of its own, since the Content-Security-Policy forbids inline scripts. The forms work without it. */
export const REVEAL_SCRIPT = {
  path: '/auth/reveal.js',
  source: `const button = document.getElementById('reveal');
const fields = document.querySelectorAll('[type=password]');
function reveal(isShown) {
  for (const field of fields) field.type = isShown ? 'text' : 'password';
  button.textContent = isShown ? 'Hide password' : 'Show password';
}
button.hidden = false;
button.onclick = () => reveal(fields[0].type === 'password');
// Or the browser may remember the password as ordinary text.
button.form.onsubmit = () => reveal(false);
`,
};

/** @param {string} text */
const escapeHtml = (text) => text.replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);

/** @typedef {{ title: string, text: string, account?: string }} Message */
/** @typedef {Message & { labels: Record<string, string>, button: string, autocomplete: string }} PasswordForm */

/**
 * @param {Message} message
 * @param {string} controls HTML
 */
const page = ({ title, text, account }, controls) => `<!doctype html>
<html lang="en"><meta charset="utf-8"><meta name="viewport" content="width=device-width, initial-scale=1">
<link rel="icon" href="data:,"><title>${escapeHtml(title)} · Goal Workspace</title><style>${STYLE}</style>
<main><h1>${escapeHtml(title)}</h1>${account ? `<p>For <strong>${escapeHtml(account)}</strong></p>` : ''}
<p>${escapeHtml(text)}</p>${controls}</main></html>`;

/** @param {Message} message */
export const messagePage = (message) => page(message, '<a href="/">Continue in this browser</a>');

/** @param {string} text */
export const errorPage = (text) =>
  page(
    { title: 'That did not work', text },
    '<p>Start again from the app, or from the link in your mail.</p>',
  );

/**
 * @param {PasswordForm} form
 * @param {{ action: string, token: string, account: string, error?: { field: string, text: string } }} request
 */
export function passwordPage(form, { action, token, account, error }) {
  const fields = Object.entries(form.labels).map(([name, label], index) => {
    const isWrong = error?.field === name;
    return `<label for="${name}">${label}</label>
<input id="${name}" name="${name}" type="password" autocomplete="${form.autocomplete}" required
autocapitalize="none" autocorrect="off" spellcheck="false"${index === 0 ? ' autofocus' : ''}
${isWrong ? `aria-invalid="true" aria-describedby="error"><p id="error" role="alert">${escapeHtml(error.text)}</p>` : '>'}`;
  });
  return page(
    { ...form, account },
    `<form method="post" action="${action}"><input type="hidden" name="token" value="${escapeHtml(token)}">
<input hidden name="username" autocomplete="username" value="${escapeHtml(account)}">
${fields.join('')}<button id="reveal" type="button" hidden>Show password</button>
<button>${form.button}</button></form><script src="${REVEAL_SCRIPT.path}"></script>`,
  );
}

/**
 * @param {FastifyReply} reply
 * @param {number} status
 * @param {string} html
 */
export const sendPage = (reply, status, html) =>
  reply.status(status).type('text/html; charset=utf-8').send(html);

/**
 * Whether a person will see the reply: a browser opened a sign-in address, or posted one of these forms.
 * @param {FastifyRequest} request
 */
export function expectsPage({ method, url, headers, server }) {
  if (method === 'GET') return url.startsWith('/auth/') && headers.accept?.includes('text/html');
  return headers['content-type']?.startsWith(FORM_TYPE) && server.hasContentTypeParser(FORM_TYPE);
}
