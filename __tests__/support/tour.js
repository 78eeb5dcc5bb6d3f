import { PASSWORD } from './client.js';
import { editOf } from './records.js';

/** Visits every screen of the sample workspace, and calls `visit` with each one's name. */
export async function tour(person, server, account, visit) {
  const { page, press, fill, see, tab, text } = person;
  const back = () => press('Back');
  const stop = async (name, landmark) => {
    await see(landmark);
    await visit(name);
  };

  await stop('sign-in', 'Forgot password');
  await press('Forgot password');
  await stop('forgot-password', 'Send link');
  await back();
  await press('Create account');
  await fill('Email', 'new@example.com');
  await fill('Password', PASSWORD);
  await press('Create account');
  await stop('create-account', 'The passwords do not match.');
  await fill('Confirm password', PASSWORD);
  const link = await server.linkMailedBy(() => press('Create account'));
  await stop('check-inbox', 'Check your inbox');
  await page.goto(link);
  await stop('verify-page', 'Verify your email');
  await page.goto(server.url);

  await person.signIn(account.user.email);
  await stop('dashboard', 'Book a gait analysis');
  await press('New task');
  await fill('Title', 'Long run every sat #half !high');
  await stop('quick-add', 'High');
  await fill('Title', '');
  await page.keyboard.press('Escape');
  await press('Reschedule Easy 5 km run');
  await stop('reschedule', 'Skip this one');
  await page.keyboard.press('Escape');
  await press('Mood 3');
  await stop('dashboard-energy', /^And your energy/);
  await press('Search');
  await fill('Search', 'run');
  await stop('search', 'Milestones');
  await back();
  await text('Easy 5 km run').click();
  await stop('task-editor', 'Edit task');
  await press(/^Goal: /);
  await stop('picker', 'No goal');
  await press('Cancel');
  await back();
  await press('Check in');
  await press('Mood 4', 'radio');
  await press('Energy 3', 'radio');
  await stop('check-in-editor', 'Drained');
  await press('Save');
  await stop('history', '30 days');
  await tab('Patterns');
  await stop('patterns', 'Mood by weekday');
  await tab('Timeline');
  await press(/^Weekly review/);
  await stop('review', 'Moved forward');
  await back();
  await tab('Tasks');
  await press('Review 20 flashcards', 'checkbox');
  await stop('tasks', 'Undo');
  await press('Undo');
  await tab('Goals');
  await stop('goals', 'Archived');
  await text('Run a half marathon').click();
  await stop('goal-milestones', 'Race day');
  await press('Run 16 km', 'checkbox');
  await stop('dialog', 'Complete its open tasks?');
  await press('Cancel');
  await text('Run 16 km').click();
  await stop('milestone-open', 'Add a task');
  await press('Edit milestone');
  await stop('milestone-editor', 'Edit milestone');
  await back();
  await press('Edit');
  await stop('goal-editor', 'Edit goal');
  await back();
  await tab('Tasks');
  await stop('goal-tasks', 'Buy running socks');
  await tab('Check-ins');
  await stop('goal-check-ins', 'Ran before work.');
  await tab('Notes');
  await stop('goal-notes', 'Training plan');

  await text('Training plan').click();
  await stop('note-editor', 'Saved');
  const note = (await account.copies()).find(({ body }) => body);
  // Another device gets its edit in just ahead of this one.
  const clash = (route) =>
    account.push([editOf(note, { body: 'Four runs a week, says the coach.' })]).then(() => route.continue());
  await page.route('**/sync', clash, { times: 1 });
  await fill('Body', 'Three runs a week, and a swim.');
  await text('Review 1').click();
  await stop('notices', 'Four runs a week, says the coach.');
  await press('Dismiss');
  await stop('notices-dismissed', 'Nothing to review');
  await back();
  await back();
  await back();
  await press('Settings');
  await stop('settings', 'Export workspace');
  await back();
}
