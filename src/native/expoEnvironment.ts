// Import this before any Expo package. It sets the variables that babel-preset-expo would inline.
import { Platform } from 'react-native';

declare const process: { env: Record<string, string> };

process.env.EXPO_OS = Platform.OS;
// Expo's replacement for `fetch` needs a stream polyfill that only Expo's bundler adds.
process.env.EXPO_PUBLIC_USE_RN_FETCH = '1';
