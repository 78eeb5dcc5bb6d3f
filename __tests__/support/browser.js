import { existsSync } from 'node:fs';
import path from 'node:path';
import { chromium } from 'playwright-core';
import { PASSWORD } from './client.js';

export function launchChromium() {
  const executablePath = process.env.PATH.split(path.delimiter)
    .map((folder) => path.join(folder, 'chromium'))
    .find(existsSync);
  if (!executablePath) throw new Error('Install Chromium, and put `chromium` on PATH.');
  return chromium.launch({ executablePath });
}

/** A phone-sized page in a profile of its own, with short ways to do what a person does. */
export async function openProfile(browser, url, options) {
  const context = await browser.newContext({
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    ...options,
  });
  context.setDefaultTimeout(15_000);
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
    async choose(label, option) {
      await press(new RegExp(`^${label}: `));
      await page.getByRole('dialog').getByRole('radio', { name: option }).click();
    },
    async signIn(email) {
      await fill('Email', email);
      await fill('Password', PASSWORD);
      await press('Sign in');
      await role('button', 'Settings').waitFor();
    },
    async drag(locator, right, down) {
      const { x, y, width, height } = await locator.boundingBox();
      await page.mouse.move(x + width / 2, y + height / 2);
      await page.mouse.down();
      // A finger rests before it moves.
      await page.waitForTimeout(200);
      await page.mouse.move(x + width / 2 + right, y + height / 2 + down, { steps: 20 });
      await page.waitForTimeout(200);
      await page.mouse.up();
    },
  };
}
