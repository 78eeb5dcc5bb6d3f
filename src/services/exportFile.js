import { CachesDirectoryPath, exists, mkdir, unlink, writeFile } from 'react-native-fs';
import Share from 'react-native-share';

const FOLDER = `${CachesDirectoryPath}/exports`;

export async function removeExports() {
  if (await exists(FOLDER)) await unlink(FOLDER);
}

/**
 * The file stays until the next export or sign-out, since the app it went to may read it late.
 * @param {string} name
 * @param {string} json
 */
export async function shareExport(name, json) {
  await removeExports();
  await mkdir(FOLDER);
  await writeFile(`${FOLDER}/${name}`, json, 'utf8');
  await Share.open({ url: `file://${FOLDER}/${name}`, type: 'application/json', failOnCancel: false });
}
