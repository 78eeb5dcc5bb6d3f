// Read as text: nothing here builds the native apps.
import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { APP_RETURN_URL } from '../../src/domain/addresses';

const read = (file) => readFileSync(file, 'utf8');
const { version, devDependencies } = JSON.parse(read('package.json'));
const [appId, host] = APP_RETURN_URL.split('://');

test('both apps have the package’s version, and the id and link that the server returns to', () => {
  expect(read('android/app/build.gradle')).toMatch(
    new RegExp(`applicationId "${appId}"[^}]*versionName "${version}"`),
  );
  expect(read('android/app/src/main/AndroidManifest.xml')).toContain(
    `android:scheme="${appId}" android:host="${host}"`,
  );
  expect(read('ios/GoalWorkspace.xcodeproj/project.pbxproj')).toContain(`MARKETING_VERSION = ${version};`);
  expect(read('ios/GoalWorkspace/Info.plist')).toMatch(
    new RegExp(`CFBundleURLSchemes</key>\\s*<array>\\s*<string>${appId}<`),
  );
});

test('every library with native code is autolinked on both platforms', () => {
  const { dependencies } = JSON.parse(
    execFileSync(process.execPath, ['node_modules/react-native/cli.js', 'config']),
  );
  const isNative = (name) =>
    /^(react-native-(?!web|draggable)|@react-native-(async|clipboard|community\/(netinfo|datetime)))/.test(
      name,
    );
  const linked = Object.keys(dependencies).filter(
    (name) => dependencies[name].platforms.android && dependencies[name].platforms.ios,
  );
  expect(linked.sort()).toEqual(Object.keys(devDependencies).filter(isNative).sort());
});
