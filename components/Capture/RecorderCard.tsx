import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { Keyboard, View } from 'react-native';
import { Card, cn, Icon, Spinner, Tap, Text } from '@/components/ui';
import { METER_BARS, type Dictation } from '@/hooks/capture/useDictation';
import { LIMITS } from '@/types/limits';

const clockText = (seconds: number): string =>
	`${Math.floor(seconds / 60)}:${String(Math.floor(seconds % 60)).padStart(2, '0')}`;

const LevelMeter = ({ levels }: Pick<Dictation, 'levels'>): ReactNode => (
	<View role='img' aria-label='Sound level' className='h-8 flex-row items-center justify-between'>
		{Array.from({ length: METER_BARS }, (_, bar) => (
			<View
				key={bar}
				className='w-[3px] rounded-full bg-link'
				style={{ height: 4 + 28 * (levels.at(bar - METER_BARS) ?? 0) }}
			/>
		))}
	</View>
);

interface RecorderCardProps {
	dictation: Dictation;
	/** Starts by itself, once it is known that speech is available. */
	startAtOnce: boolean;
	disabled: boolean;
}

export const RecorderCard = ({ dictation, startAtOnce, disabled }: RecorderCardProps): ReactNode => {
	const { phase, available } = dictation;
	const recording = phase === 'recording';

	const startIfUnused = useEffectEvent(() => phase === 'idle' && dictation.seconds === 0 && void dictation.start());
	useEffect(() => {
		if (startAtOnce && available) startIfUnused();
	}, [startAtOnce, available]);

	return (
		<Card className='flex-row items-center gap-3.5'>
			<Tap
				aria-label={recording ? 'Stop recording' : 'Record'}
				disabled={disabled || phase === 'transcribing'}
				className={cn(
					'h-17 w-17 items-center justify-center rounded-full active:bg-ink',
					recording ? 'bg-danger' : 'bg-fill',
				)}
				onPress={() => {
					Keyboard.dismiss();
					return recording ? dictation.finish() : dictation.start();
				}}>
				{phase === 'transcribing' ? (
					<Spinner tone='on-fill' />
				) : (
					<Icon name={recording ? 'stop' : 'mic'} size={30} tone='on-fill' />
				)}
			</Tap>
			{recording ? (
				<View className='flex-1 gap-1'>
					<LevelMeter levels={dictation.levels} />
					<Text role='timer' look='strong'>
						{clockText(dictation.seconds)} <Text look='caption'>of {clockText(LIMITS.recordingSeconds)}</Text>
					</Text>
				</View>
			) : (
				<View role='status' className='flex-1'>
					<Text look='strong'>{phase === 'idle' ? 'Say the job' : 'Writing it down…'}</Text>
					<Text look='caption'>
						{phase === 'idle' ? `Up to ${LIMITS.recordingSeconds / 60} minutes.` : 'One moment.'} You can edit the words
						after.
					</Text>
				</View>
			)}
		</Card>
	);
};
