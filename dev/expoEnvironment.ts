/** Keeps Expo's commands from calling Expo's servers, downloading the React Native DevTools or opening a browser. */
export const OFFLINE_EXPO = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_UNSTABLE_HEADLESS: '1', BROWSER: 'none' };
