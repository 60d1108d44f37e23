const path = require('node:path');

// Absolute paths let the dev project reuse this configuration.
const resolveAsset = (fileName) => path.join(__dirname, 'assets', fileName);

const cameraPermission =
  'Tidewire uses the camera to scan QR codes and take photos for your chats.';
const faceIDPermission = 'Tidewire uses Face ID to unlock the app and confirm payments.';
const contactsPermission = 'Tidewire reads the number of a contact that you pick.';
const microphonePermission = 'Tidewire uses the microphone for your calls.';
const photosPermission = 'Tidewire opens your photos so that you can pick one.';
const calendarPermission = 'Tidewire adds your reminders to your calendar and keeps them current.';

const germanCalendarPermission =
  'Tidewire trägt deine Erinnerungen in deinen Kalender ein und hält sie aktuell.';
const germanPermissions = {
  NSCalendarsUsageDescription: germanCalendarPermission,
  NSCalendarsFullAccessUsageDescription: germanCalendarPermission,
  NSCameraUsageDescription:
    'Tidewire nutzt die Kamera, um QR-Codes zu scannen und Fotos für deine Chats aufzunehmen.',
  NSContactsUsageDescription: 'Tidewire liest die Nummer eines Kontakts, den du auswählst.',
  NSFaceIDUsageDescription:
    'Tidewire nutzt Face ID, um die App zu entsperren und Zahlungen zu bestätigen.',
  NSLocalNetworkUsageDescription:
    'Tidewire verbindet einen Anruf direkt, wenn ihr beide im selben Netzwerk seid.',
  NSMicrophoneUsageDescription: 'Tidewire nutzt das Mikrofon für deine Anrufe.',
  NSPhotoLibraryUsageDescription: 'Tidewire öffnet deine Fotos, damit du eines auswählen kannst.',
};

/** @type {import('expo/config').ExpoConfig} */
module.exports = {
  name: 'Tidewire',
  slug: 'tidewire',
  scheme: 'tidewire',
  version: require('./package.json').version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: resolveAsset('icon.png'),
  updates: { enabled: false },
  locales: { de: { ios: germanPermissions } },
  ios: {
    bundleIdentifier: 'app.tidewire',
    infoPlist: {
      UIBackgroundModes: ['audio'],
      NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true },
      NSLocalNetworkUsageDescription:
        'Tidewire connects a call directly when you are both on the same network.',
    },
  },
  android: {
    package: 'app.tidewire',
    allowBackup: false,
    googleServicesFile: process.env.GOOGLE_SERVICES_FILE,
    adaptiveIcon: {
      foregroundImage: resolveAsset('adaptive-icon.png'),
      backgroundColor: '#0A7892',
    },
    permissions: ['android.permission.BLUETOOTH_CONNECT'],
    blockedPermissions: [
      'android.permission.ACCESS_WIFI_STATE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.WRITE_CONTACTS',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.READ_MEDIA_IMAGES',
    ],
  },
  plugins: [
    ['expo-router', { sitemap: false }],
    ['expo-notifications', { icon: resolveAsset('notification-icon.png'), color: '#0A7892' }],
    '@react-native-community/datetimepicker',
    ['expo-localization', { supportedLocales: ['en', 'de'] }],
    [
      'expo-splash-screen',
      {
        image: resolveAsset('splash-icon.png'),
        imageWidth: 112,
        backgroundColor: '#F4F8FA',
        dark: { backgroundColor: '#071C29' },
      },
    ],
    ['expo-secure-store', { faceIDPermission }],
    ['expo-local-authentication', { faceIDPermission }],
    ['expo-camera', { cameraPermission, microphonePermission }],
    ['expo-contacts', { contactsPermission }],
    ['expo-image-picker', { photosPermission, cameraPermission, microphonePermission }],
    ['expo-calendar', { calendarPermission, remindersPermission: false }],
    ['@config-plugins/react-native-webrtc', { cameraPermission, microphonePermission }],
  ],
};
