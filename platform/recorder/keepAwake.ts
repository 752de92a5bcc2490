import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

const KEEP_AWAKE_TAG = 'recording';

/** Disables auto-lock until `completion` settles. Auto-lock moves the app to the background, which stops a recording. */
export const keepAwakeUntil = async (completion: Promise<unknown>): Promise<void> => {
	await activateKeepAwakeAsync(KEEP_AWAKE_TAG);
	await completion.finally(() => deactivateKeepAwake(KEEP_AWAKE_TAG));
};
