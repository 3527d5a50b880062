import '@expo/metro-runtime';

import { Platform } from 'react-native';

import { registerApp } from '@/register-app';

// Only one module may be evaluated: the phone's adapters throw on import in a browser.
const { services }: typeof import('./phone') =
  Platform.OS === 'web' ? require('./browser') : require('./phone');

registerApp(services);
