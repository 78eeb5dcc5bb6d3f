import { existsSync } from 'node:fs';
import path from 'node:path';
import { chromium } from 'playwright-core';
import { PASSWORD, until } from './client.js';

/** Returns a browser, or, given a folder, a profile that is kept there. */
export function launchChromium(folder) {
  const executablePath = process.env.PATH.split(path.delimiter)
    .map((place) => path.join(place, 'chromium'))
    .find(existsSync);
  if (!executablePath) throw new Error('Install Chromium, and put `chromium` on PATH.');
  const options = { executablePath };
  return folder ? chromium.launchPersistentContext(folder, options) : chromium.launch(options);
}

export const storedForOffline = (page) =>
  until(() => page.evaluate('navigator.serviceWorker.controller?.state === "activated"'));

/** A phone-sized page in a profile of its own, with short ways to do what a person does. */
export async function openProfile(browser, url, { prepare, ...options } = {}) {
  const context = await browser.newContext({
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    ...options,
  });
  context.setDefaultTimeout(15_000);
  await prepare?.(context);
  const page = await context.newPage();
  const errors = [];
  const requests = [];
  page.on('console', (message) => message.type() === 'error' && errors.push(message.text()));
  page.on('pageerror', (error) => errors.push(error.message));
  page.on('request', (request) => requests.push(request.url()));
  await page.goto(url);

  const role = (kind, name) => page.getByRole(kind, { name, exact: true });
  const text = (wanted) => page.getByText(wanted, { exact: true }).filter({ visible: true }).first();
  const press = (name, kind = 'button') => role(kind, name).click();
  const fill = (name, value) => role('textbox', name).fill(value);
  return {
    context,
    page,
    errors,
    requests,
    role,
    text,
    press,
    fill,
    see: (wanted) => text(wanted).waitFor(),
    tab: (name) => page.getByRole('tab', { name }).click(),
    async signIn(email) {
      await fill('Email', email);
      await fill('Password', PASSWORD);
      await press('Sign in');
      await role('button', 'Settings').waitFor();
    },
  };
}

/** Imitates a phone's 200% text. The profile must block service workers. */
export async function doubleText({ context, page }) {
  await context.addInitScript(() => {
    const { prototype } = globalThis.CSSStyleSheet;
    const { insertRule } = prototype;
    prototype.insertRule = function (rule, at) {
      const doubled = rule.replace(
        /(font-size|line-height):\s*([\d.]+)px/g,
        (_, name, px) => `${name}:${px * 2}px`,
      );
      return insertRule.call(this, doubled, at);
    };
  });
  await context.route(/\.js$/, async (route) => {
    const script = await (await route.fetch()).text();
    await route.fulfill({
      contentType: 'text/javascript',
      body: script.replaceAll('fontScale:1', 'fontScale:2'),
    });
  });
  await page.reload();
}
