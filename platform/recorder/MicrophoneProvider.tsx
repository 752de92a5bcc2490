import { type AudioRecorder, useAudioRecorder } from 'expo-audio';
import { createContext, type ReactNode, useContext } from 'react';
import { SPEECH_RECORDING } from './session';

const MicrophoneContext = createContext<AudioRecorder | null>(null);

interface MicrophoneProviderProps {
	children: ReactNode;
}

/**
 * Holds the native recorder above every screen. expo-audio releases a recorder with its component, and on Android a
 * release before the stop has finished leaves a file that cannot be played.
 */
export const MicrophoneProvider = ({ children }: MicrophoneProviderProps): ReactNode => (
	<MicrophoneContext value={useAudioRecorder(SPEECH_RECORDING)}>{children}</MicrophoneContext>
);

export const useMicrophone = (): AudioRecorder => {
	const recorder = useContext(MicrophoneContext);
	if (!recorder) throw new Error('The entry point must put App inside MicrophoneProvider.');
	return recorder;
};
