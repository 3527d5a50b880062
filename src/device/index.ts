// Hermes has no Intl.PluralRules, without which i18next falls back to English for a count of 1.
import 'intl-pluralrules';

import { Appearance } from 'react-native';

import type { Services } from '@/services';

import { deviceDatabase } from './database';
import { DeviceDateInput } from './DeviceDateInput';
import { deviceFiles } from './files';
import { devicePhotos } from './photos';
import { devicePrinting } from './printing';
import { deviceSharing } from './sharing';

export const deviceServices: Services = {
  database: deviceDatabase,
  files: deviceFiles,
  sharing: deviceSharing,
  photos: devicePhotos,
  printing: devicePrinting,
  DateInput: DeviceDateInput,
  setNativeTheme: (theme) => Appearance.setColorScheme(theme === 'system' ? 'unspecified' : theme),
};
