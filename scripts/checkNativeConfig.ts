// Checks the Info.plist and the Android manifest that the app's config plugins produce, and the
// permissions that the build merges in from the manifests of the autolinked libraries.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import path from 'node:path';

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
  'BLUETOOTH_CONNECT',
  'CAMERA',
  // expo-screen-capture registers its callback at launch, which throws without this permission.
  'DETECT_SCREEN_CAPTURE',
  'FOREGROUND_SERVICE',
  'FOREGROUND_SERVICE_MICROPHONE',
  'INTERNET',
  'MODIFY_AUDIO_SETTINGS',
  'POST_NOTIFICATIONS',
  'READ_CALENDAR',
  'READ_CONTACTS',
  'RECEIVE_BOOT_COMPLETED',
  'RECORD_AUDIO',
  'USE_BIOMETRIC',
  'USE_FINGERPRINT',
  'VIBRATE',
  'WAKE_LOCK',
  'WRITE_CALENDAR',
];
const PERMISSION_PATTERN = /<uses-permission[^>]*android:name="([^"]+)"/g;

type XmlElement = { $: Record<string, string> };
type AndroidManifest = { 'uses-permission': XmlElement[]; application: XmlElement[] };
type InfoPlist = Record<string, unknown>;
type AndroidProject = { sourceDir: string };
type ExpoModules = { modules: { projects: AndroidProject[] }[] };
type ReactNativeConfig = {
  dependencies: Record<string, { platforms: { android: AndroidProject } }>;
};
type Introspection = {
  locales: { de: { ios: Record<string, string> } };
  _internal: {
    modResults: {
      ios: { infoPlist: InfoPlist };
      android: { manifest: { manifest: AndroidManifest } };
    };
  };
};

function runJsonCommand<Output>(...args: string[]): Output {
  return JSON.parse(execFileSync('npx', [...args, '--json'], { encoding: 'utf8' })) as Output;
}

function listAndroidProjects(): AndroidProject[] {
  const runAutolinking = <Output>(command: string) =>
    runJsonCommand<Output>('expo-modules-autolinking', command, '--platform', 'android');
  const { modules } = runAutolinking<ExpoModules>('resolve');
  const { dependencies } = runAutolinking<ReactNativeConfig>('react-native-config');
  return [
    ...modules.flatMap(({ projects }) => projects),
    ...Object.values(dependencies).map(({ platforms }) => platforms.android),
  ];
}

function listProjectPermissions({ sourceDir }: AndroidProject) {
  const manifestPath = path.join(sourceDir, 'src/main/AndroidManifest.xml');
  if (!fs.existsSync(manifestPath)) return [];
  const manifestText = fs.readFileSync(manifestPath, 'utf8');
  return Array.from(manifestText.matchAll(PERMISSION_PATTERN), ([, name]) => name);
}

function checkInfoPlist(infoPlist: InfoPlist, germanTexts: Record<string, string>): void {
  const permissionKeys = Object.keys(infoPlist).filter((key) => key.endsWith('UsageDescription'));
  assert.deepEqual(
    new Set(permissionKeys),
    new Set(EXPECTED_IOS_PERMISSIONS.map((name) => `NS${name}UsageDescription`)),
  );
  for (const key of permissionKeys) {
    assert.match(String(infoPlist[key]), /^Tidewire /, `${key} has a library's default text`);
  }
  assert.deepEqual(new Set(Object.keys(germanTexts)), new Set(permissionKeys));
  assert.deepEqual(infoPlist.UIBackgroundModes, ['audio']);
  assert.deepEqual(infoPlist.NSAppTransportSecurity, {
    NSAllowsArbitraryLoads: false,
    NSAllowsLocalNetworking: true,
  });
}

function checkAndroidManifest(manifest: AndroidManifest): void {
  const permissions = new Set(listAndroidProjects().flatMap(listProjectPermissions));
  for (const { $: attributes } of manifest['uses-permission']) {
    if (attributes['tools:node'] === 'remove') permissions.delete(attributes['android:name']);
    else permissions.add(attributes['android:name']);
  }
  assert.deepEqual(
    permissions,
    new Set(EXPECTED_ANDROID_PERMISSIONS.map((name) => `android.permission.${name}`)),
  );
  assert.equal(
    manifest.application[0]?.$['android:allowBackup'],
    'false',
    'android:allowBackup must be false',
  );
}

const config = runJsonCommand<Introspection>('expo', 'config', '--type', 'introspect');
const { ios, android } = config._internal.modResults;
checkInfoPlist(ios.infoPlist, config.locales.de.ios);
checkAndroidManifest(android.manifest.manifest);
console.log('The native configuration has exactly the expected permissions.');
