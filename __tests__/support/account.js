import { waitFor } from '@testing-library/react-native';
import { control, openWith, setOnline, world } from './app';
import { phone } from './phone';
import { aTask, dayIn } from './records';

export const SECRET_TITLE = 'See the doctor';
export const withSecretTask = () => openWith([aTask({ title: SECRET_TITLE, dueDate: dayIn(0) })]);

export async function endSignIn() {
  await world.server.db.deleteFrom('sessions').execute();
  setOnline(true);
}

export async function expectDeviceWiped() {
  await control('button', 'Sign in');
  await waitFor(() => expect([phone.keychain.size, phone.files.size]).toEqual([0, 0]));
  await waitFor(() => expect(phone.disk.text()).not.toMatch(new RegExp(`${SECRET_TITLE}|@example`)));
}
