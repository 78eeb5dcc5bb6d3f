// The few pages that are not part of the app: those that mailed links open.

const STYLE = `
:root { color-scheme: light dark; --ground: #f6f5f1; --surface: #fff; --text: #1b1f1d; --muted: #5c6560;
  --control: #7c857f; --accent: #176b52; --on-accent: #fff; --danger: #b3321f }
@media (prefers-color-scheme: dark) { :root { --ground: #111513; --surface: #1b211e; --text: #ecefec;
  --muted: #a0aaa4; --control: #7f8a84; --accent: #63d0a7; --on-accent: #0b1f18; --danger: #ff8f7d } }
body { margin: 0; background: var(--ground); color: var(--text); font: 16px/1.4 system-ui, sans-serif }
main { max-width: 420px; margin: 12vh auto 0; padding: 16px }
h1 { font-size: 28px; margin: 0 0 8px }
p { color: var(--muted); margin: 0 0 24px }
label { display: block; margin-bottom: 4px; color: var(--muted); font-size: 13px; font-weight: 600 }
input, button, a { box-sizing: border-box; display: block; width: 100%; padding: 13px 16px; border-radius: 10px; font: inherit }
input { border: 1px solid var(--control); background: var(--surface); color: inherit }
button, a { margin-top: 16px; border: 0; background: var(--accent); color: var(--on-accent); font-weight: 600;
  text-align: center; text-decoration: none; cursor: pointer }
[role=alert] { margin: 4px 0 0; color: var(--danger); font-size: 13px }`;

/** @param {string} text */
const escapeHtml = (text) => text.replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);

/** @typedef {{ title: string, text: string }} Message */
/** @typedef {Message & { label: string, button: string, autocomplete: string }} PasswordForm */

/**
 * @param {Message} message
 * @param {string} controls HTML
 */
const page = ({ title, text }, controls) => `<!doctype html>
<html lang="en"><meta charset="utf-8"><meta name="viewport" content="width=device-width, initial-scale=1">
<link rel="icon" href="data:,"><title>${escapeHtml(title)} · Goal Workspace</title><style>${STYLE}</style>
<main><h1>${escapeHtml(title)}</h1><p>${escapeHtml(text)}</p>${controls}</main></html>`;

/** @param {Message} message */
export const messagePage = (message) => page(message, '<a href="/">Continue in this browser</a>');

/**
 * @param {PasswordForm} form
 * @param {{ action: string, token: string, error?: string }} request
 */
export const passwordPage = (form, { action, token, error }) =>
  page(
    form,
    `<form method="post" action="${action}"><input type="hidden" name="token" value="${escapeHtml(token)}">
<label for="password">${form.label}</label>
<input id="password" name="password" type="password" autocomplete="${form.autocomplete}" required autofocus>
${error ? `<p role="alert">${escapeHtml(error)}</p>` : ''}<button>${form.button}</button></form>`,
  );
