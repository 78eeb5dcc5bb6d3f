// The browser's addresses, opened as links.
import { isShown, openWith, restart, see, setUpApp } from '../support/app';
import { phone } from '../support/phone';
import { aGoal } from '../support/records';

jest.mock('../../src/navigation/linking', () => ({
  linking: { ...require('../../src/navigation/linking.web').linking, prefixes: ['app://'] },
}));

setUpApp();

test.each(['note', 'note?goalId=unknown', 'milestone'])(
  '/%s has no goal, so it offers no editor',
  async (path) => {
    await openWith([aGoal()]);
    phone.launchUrl = `app://${path}`;
    restart();
    await see('Not found');
    expect(isShown(/^This goal was deleted, or never was/)).toBe(true);
  },
);
