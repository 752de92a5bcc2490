import type { ReactNode } from 'react';
import { Notice } from '@/components/ui';
import { useServices } from '@/hooks/app/useServices';
import type { Dictation } from '@/hooks/capture/useDictation';
import { usePrompts } from '@/hooks/ui/usePrompts';
import { RECORDING_PROBLEMS, UPLOAD_PROBLEMS } from './problems';

interface RecordingNoticesProps {
	dictation: Dictation;
	/** How many recordings are not yet text. */
	waiting: number;
}

export const RecordingNotices = ({ dictation, waiting }: RecordingNoticesProps): ReactNode => {
	const { device } = useServices();
	const { askToDelete } = usePrompts();
	const { problem, phase, available } = dictation;
	const trouble = problem && RECORDING_PROBLEMS[problem];
	const notSent = problem && UPLOAD_PROBLEMS[problem];
	const kept = waiting === 1 ? 'Your recording is kept' : `Your ${waiting} recordings are kept`;

	return (
		<>
			{available === false && (
				<Notice
					icon='mic-off'
					title='Recording is not available right now'
					message='Type the job, or use the microphone key on your keyboard.'
				/>
			)}
			{trouble && (
				<Notice
					tone='warning'
					{...trouble}
					actions={[problem === 'denied' && { label: 'Open Settings', onPress: () => device.openSettings() }]}
				/>
			)}
			{waiting > 0 && phase === 'idle' && (
				<Notice
					tone={notSent ? 'danger' : 'link'}
					title={notSent ?? 'Not turned into text yet'}
					message={`${kept} on this phone.`}
					actions={[
						{ label: 'Transcribe', onPress: dictation.transcribe },
						{
							label: 'Delete recording',
							onPress: async () =>
								(await askToDelete('the recording', 'It has not been turned into text.')) && dictation.discard(),
						},
					]}
				/>
			)}
		</>
	);
};
