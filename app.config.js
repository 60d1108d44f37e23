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
    adaptiveIcon: {
      foregroundImage: resolveAsset('adaptive-icon.png'),
      backgroundColor: '#0A7892',
    },
    blockedPermissions: [
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.WRITE_CONTACTS',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.READ_MEDIA_IMAGES',
    ],
  },
  plugins: [
    'expo-router',
    'expo-notifications',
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
