import { EventEmitter } from 'node:events';
import { createDisk } from './disk';
import { createNetwork } from './network';

/** The state of the phone that the screens run on. */
export const phone = {
  reset() {
    phone.disk = createDisk();
    phone.network = createNetwork();
    phone.keychain = new Map();
    phone.files = new Map();
    phone.events = new EventEmitter();
    phone.shared = [];
    phone.share = async ({ url }) => phone.shared.push(phone.files.get(url.replace('file://', '')));
    phone.openedUrls = [];
    phone.launchUrl = null;
    phone.clipboard = '';
    phone.datePickerFault = null;
  },
  listen(event, listener) {
    const { events } = phone;
    events.on(event, listener);
    return { remove: () => void events.off(event, listener) };
  },
};
phone.reset();
