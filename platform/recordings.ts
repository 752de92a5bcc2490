import { File } from 'expo-file-system';
import type { Recordings } from '@/services/recorder';
import { folder } from './folders';

const recordingFile = (name: string) => new File(folder('document', 'recordings'), name);

export const recordings: Recordings = {
	keep: async (uri) => {
		const recorded = new File(uri);
		const { name } = recorded;
		await recorded.move(recordingFile(name));
		return name;
	},
	read: async (name) => {
		const file = recordingFile(name);
		// Each system guesses a type of its own from `.m4a`, and the backend picks the audio format by it.
		return file.exists ? Object.defineProperty(file, 'type', { value: 'audio/mp4' }) : null;
	},
	discard: async (name) => {
		const file = recordingFile(name);
		if (file.exists) file.delete();
	},
};
