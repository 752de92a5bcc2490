import { Platform } from 'react-native';

export const isIos = Platform.OS === 'ios';

/** Declares a test in one system's run, and leaves it out of the other's. */
export const iosTest = (...args) => isIos && test(...args);
export const androidTest = (...args) => !isIos && test(...args);
