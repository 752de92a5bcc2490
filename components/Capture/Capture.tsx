import { useState, type ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { CustomerSection } from '@/components/Customers/CustomerSection';
import { Choices, HeaderButton, Icon, Input, Screen, Section, Tap, Text } from '@/components/ui';
import { NEW_JOB, useCapturedJob } from '@/hooks/capture/useCapturedJob';
import { useDictation } from '@/hooks/capture/useDictation';
import { useDrafting, type DraftWay } from '@/hooks/capture/useDrafting';
import { usePrompts } from '@/hooks/ui/usePrompts';
import { TYPE_LABELS } from '@/utils/documents/labels';
import { DraftActions } from './DraftActions';
import { OutgoingSheet } from './OutgoingSheet';
import { RecorderCard } from './RecorderCard';
import { RecordingNotices } from './RecordingNotices';

const START_OVER = {
	title: 'Start over?',
	message: 'Everything entered or recorded on this screen is cleared.',
	yes: 'Clear',
	destructive: true,
};

/** On a shorter screen the record button would be scrolled out of view below the text box. */
const MIN_HEIGHT_FOR_RECORDER_BELOW_TEXT = 800;

interface CaptureProps {
	/** Adds lines to this document, and makes no new one. */
	documentId?: string;
	speakAtOnce?: boolean;
	onDraftStart?(): void;
	onSaved(documentId: string): void;
}

export const Capture = ({ documentId, speakAtOnce = false, onDraftStart, onSaved }: CaptureProps): ReactNode => {
	const key = documentId ?? NEW_JOB;
	const { job, changeJob, resetJob } = useCapturedJob(key);
	const dictation = useDictation(key);
	const drafting = useDrafting(key, onSaved);
	const { ask } = usePrompts();
	const [showingOutgoing, setShowingOutgoing] = useState(false);
	const { height, fontScale } = useWindowDimensions();
	// Fixed at mount: the window can resize when the keyboard opens, and moving the recorder would remount it.
	const [isShortScreen] = useState(height / fontScale < MIN_HEIGHT_FOR_RECORDER_BELOW_TEXT);

	const recordingCount = job.recordings.length;
	const isIdle = dictation.phase === 'idle' && !drafting.working;
	const hasText = job.text.trim() !== '';

	const draft = (way: DraftWay): Promise<void> => {
		const needsTranscription = way === 'ai' && isIdle && !hasText && recordingCount > 0;
		onDraftStart?.();
		return drafting.start(way, needsTranscription ? dictation.transcribe : dictation.finish);
	};

	const recorder = (
		<>
			<RecordingNotices dictation={dictation} waiting={recordingCount} />
			{dictation.available !== false && (
				<RecorderCard dictation={dictation} startAtOnce={speakAtOnce} disabled={drafting.working !== null} />
			)}
		</>
	);

	return (
		<Screen
			title={documentId ? 'Add lines' : 'New job'}
			action={
				job.text !== '' &&
				isIdle && <HeaderButton label='Clear' onPress={async () => (await ask(START_OVER)) && resetJob()} />
			}
			footer={<DraftActions drafting={drafting} hasText={hasText} manual={!documentId} onDraft={draft} />}>
			{isShortScreen && recorder}
			{!documentId && (
				<>
					<Choices label='Document' options={TYPE_LABELS} value={job.type} onChange={(type) => changeJob({ type })} />
					<CustomerSection value={job.customer} onChange={(customer) => changeJob({ customer })} />
				</>
			)}
			<Section title={documentId ? 'What else does the job need?' : 'Job description'}>
				<Input
					hideLabel
					multiline
					tall
					label='Job description'
					placeholder='Say or type the work, the parts and any prices'
					readOnly={drafting.working !== null}
					value={job.text}
					onChangeText={(text) => changeJob({ text })}
				/>
			</Section>
			<Tap className='-my-2.5 flex-row items-center gap-2 rounded-md' onPress={() => setShowingOutgoing(true)}>
				<Icon name='lock-closed' size={14} tone='soft' />
				<Text look='caption' className='flex-1'>
					Names are removed from this text.{' '}
					<Text look='label' tone='link'>
						See what is sent
					</Text>
				</Text>
			</Tap>
			{!isShortScreen && recorder}
			{showingOutgoing && <OutgoingSheet jobKey={key} onClose={() => setShowingOutgoing(false)} />}
		</Screen>
	);
};
