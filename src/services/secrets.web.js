import { createAsyncStorage } from '@react-native-async-storage/async-storage';

const { getItem, setItem, removeItem } = createAsyncStorage('secrets');

/** @type {typeof import('./secrets').secrets} */
export const secrets = { read: getItem, write: setItem, remove: removeItem };
