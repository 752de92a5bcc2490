import Constants from 'expo-constants';
import { Platform } from 'react-native';

const host = Platform.OS === 'web' ? location.hostname : new URL(`http://${Constants.expoConfig?.hostUri}`).hostname;

/** The dev server runs on the machine that served the app. */
export const DEV_SERVER_URL = `http://${host}:${process.env.EXPO_PUBLIC_DEV_SERVER_PORT ?? 8787}`;
