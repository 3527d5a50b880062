jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock('expo-crypto', () => ({ randomUUID: () => require('node:crypto').randomUUID() }));
jest.mock('expo-font', () => ({
  ...jest.requireActual('expo-font'),
  useFonts: () => [true, null],
  isLoaded: () => true,
}));

const { NativeModules, View } = require('react-native');

// The preset's View mock has only the legacy measuring methods.
View.prototype.getBoundingClientRect = () => ({ width: 360, height: 460 });

// The Android date and time dialogs require their native modules on import.
for (const name of [
  'RNCDatePicker',
  'RNCTimePicker',
  'RNCMaterialDatePicker',
  'RNCMaterialTimePicker',
])
  NativeModules[name] = {};
