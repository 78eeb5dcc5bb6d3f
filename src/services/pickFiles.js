import { errorCodes, pick } from '@react-native-documents/picker';
import { Platform } from 'react-native';
import { readFile, unlink } from 'react-native-fs';

/** @typedef {{ name: string, size: number, text: () => Promise<string> }} PickedFile `text` rejects unless it is UTF-8. */

/**
 * Lends the files that a person picks to `read`, which is not called if they cancel.
 * @param {(files: PickedFile[]) => Promise<void>} read
 */
export async function withPickedFiles(read) {
  const picked = await pick({ allowMultiSelection: true }).catch((error) =>
    error.code === errorCodes.OPERATION_CANCELED ? [] : Promise.reject(error),
  );
  // iOS hands over a copy, which must not outlast the import. Android hands over the file itself.
  const files = picked.map(({ uri, name, size }) => {
    const isCopy = uri.startsWith('file://') && Platform.OS === 'ios';
    const path = isCopy ? decodeURIComponent(uri) : uri;
    return { name: name ?? '', size: size ?? 0, text: () => readFile(path, 'utf8'), copy: isCopy && path };
  });
  try {
    if (files.length > 0) await read(files);
  } finally {
    await Promise.allSettled(files.map(({ copy }) => copy && unlink(copy)));
  }
}
