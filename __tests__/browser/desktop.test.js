// A wide window and a keyboard.
import { aGoal, aTask, dayIn } from '../support/records';
import { holds, setUpWorld } from './world';

const { signedInWith } = setUpWorld();
const WIDE = { viewport: { width: 1280, height: 720 } };

test('the tabs are a rail at the edge of a wide window and a bar under a narrow one', async () => {
  const { page, role, tab, fill, press } = await signedInWith([aTask()], WIDE);
  const tabs = () => page.getByRole('tablist').boundingBox();
  await tab('Tasks');
  const [rail, heading] = [await tabs(), await role('heading', 'Tasks').boundingBox()];
  expect(rail.x).toBeLessThan(16);
  expect(rail.height).toBeGreaterThan(rail.width);
  expect(heading.x).toBeGreaterThan(300);

  await press('New task');
  await fill('Title', 'Half a thought');
  await page.setViewportSize({ width: 390, height: 844 });
  await page.keyboard.press('Escape');
  await tab('Goals');
  expect(await tabs()).toMatchObject({ x: 0, width: 390 });
  expect((await tabs()).y).toBeGreaterThan(760);
  await page.keyboard.press('n');
  expect(await role('textbox', 'Title').inputValue()).toBe('Half a thought');
});

test('n adds a task that suits the screen, and is only a letter in a field', async () => {
  const goal = aGoal();
  const { page, account, role, tab, text, press, see } = await signedInWith([goal], WIDE);
  async function add(title) {
    await page.keyboard.press('n');
    await role('textbox', 'Title').waitFor();
    await page.keyboard.type(`${title}\n`);
    await page.keyboard.press('Escape');
    await page.getByRole('dialog').waitFor({ state: 'detached' });
    return holds(account, { title });
  }
  expect(await add('Run and/or nap')).toMatchObject({ dueDate: dayIn(0), goalId: null });
  await tab('Goals');
  expect(await add('From Goals')).toMatchObject({ dueDate: null, goalId: null });
  await text(goal.title).click();
  await role('button', 'Edit').waitFor();
  expect(await add('From a goal')).toMatchObject({ dueDate: null, goalId: goal.id });
  await press('Back');
  await press('Settings');
  await see('Export workspace');
  expect(await add('From Settings')).toMatchObject({ dueDate: null, goalId: null });
});

test('/ searches from a tab and from a goal, and Escape goes back', async () => {
  const goal = aGoal();
  const { page, role, text } = await signedInWith([goal], WIDE);
  await page.keyboard.press('/');
  await role('textbox', 'Search').waitFor();
  await page.keyboard.type('marathon');
  expect(await role('textbox', 'Search').inputValue()).toBe('marathon');
  await text(goal.title).click();
  await role('button', 'Edit').waitFor();
  await page.keyboard.press('/');
  expect(await role('textbox', 'Search').inputValue()).toBe('');
  for (const behind of [role('button', 'Edit'), role('button', 'Clear'), role('heading', 'Dashboard')]) {
    await page.keyboard.press('Escape');
    await behind.waitFor();
  }
});

test('each Escape closes one thing, however long it is held, and asks before it drops typed text', async () => {
  const goal = aGoal();
  const { page, role, tab, text, press, fill, see, pass } = await signedInWith([goal], WIDE);
  async function holdEscape() {
    for (let repeats = 0; repeats < 3; repeats++) {
      await page.keyboard.down('Escape');
      await pass(50);
    }
    await page.keyboard.up('Escape');
    await pass(50);
  }
  await tab('Goals');
  await text(goal.title).click();
  await press('Edit');
  await fill('Title', 'Renamed');
  await holdEscape();
  await see('Discard changes?');
  await holdEscape();
  await page.getByRole('dialog').waitFor({ state: 'detached' });
  expect(await role('textbox', 'Title').inputValue()).toBe('Renamed');

  await fill('Title', goal.title);
  await holdEscape();
  await role('button', 'Edit').waitFor();
  expect(page.url()).toContain(`/goals/${goal.id}`);
});

test('the keys do nothing in an editor, or with Control held', async () => {
  const { page, role, press, pass } = await signedInWith([], WIDE);
  await page.keyboard.press('Control+/');
  await press('Add your first goal');
  await role('button', 'Save').focus();
  await page.keyboard.type('n/');
  await pass(50);
  expect(await page.getByRole('dialog').count()).toBe(0);
  expect(new URL(page.url()).pathname).toBe('/goal');
});
