// Checks the Info.plist and the Android manifest that the app's config plugins produce.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';

const EXPECTED_IOS_PERMISSIONS = [
  'Calendars',
  'CalendarsFullAccess',
  'Camera',
  'Contacts',
  'FaceID',
  'LocalNetwork',
  'Microphone',
  'PhotoLibrary',
];
const EXPECTED_ANDROID_PERMISSIONS = [
  'ACCESS_NETWORK_STATE',
  'BLUETOOTH',
  'CAMERA',
  'INTERNET',
  'MODIFY_AUDIO_SETTINGS',
  'READ_CALENDAR',
  'READ_CONTACTS',
  'RECORD_AUDIO',
  'USE_BIOMETRIC',
  'USE_FINGERPRINT',
  'VIBRATE',
  'WAKE_LOCK',
  'WRITE_CALENDAR',
];

type XmlElement = { $: Record<string, string> };
type AndroidManifest = { 'uses-permission': XmlElement[]; application: XmlElement[] };
type InfoPlist = Record<string, unknown>;
type Introspection = {
  _internal: {
    modResults: {
      ios: { infoPlist: InfoPlist };
      android: { manifest: { manifest: AndroidManifest } };
    };
  };
};

function checkInfoPlist(infoPlist: InfoPlist): void {
  const permissionKeys = Object.keys(infoPlist).filter((key) => key.endsWith('UsageDescription'));
  assert.deepEqual(
    new Set(permissionKeys),
    new Set(EXPECTED_IOS_PERMISSIONS.map((name) => `NS${name}UsageDescription`)),
  );
  for (const key of permissionKeys) {
    assert.match(String(infoPlist[key]), /^Tidewire /, `${key} has a library's default text`);
  }
  assert.deepEqual(infoPlist.UIBackgroundModes, ['audio']);
  assert.deepEqual(infoPlist.NSAppTransportSecurity, {
    NSAllowsArbitraryLoads: false,
    NSAllowsLocalNetworking: true,
  });
}

function checkAndroidManifest(manifest: AndroidManifest): void {
  const permissions = manifest['uses-permission']
    .filter(({ $ }) => $['tools:node'] !== 'remove')
    .map(({ $ }) => $['android:name']);
  assert.deepEqual(
    new Set(permissions),
    new Set(EXPECTED_ANDROID_PERMISSIONS.map((name) => `android.permission.${name}`)),
  );
  assert.equal(
    manifest.application[0]?.$['android:allowBackup'],
    'false',
    'android:allowBackup must be false',
  );
}

const output = execFileSync('npx', ['expo', 'config', '--type', 'introspect', '--json'], {
  encoding: 'utf8',
});
const { ios, android } = (JSON.parse(output) as Introspection)._internal.modResults;
checkInfoPlist(ios.infoPlist);
checkAndroidManifest(android.manifest.manifest);
console.log('The native configuration has exactly the expected permissions.');
