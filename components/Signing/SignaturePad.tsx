import { useEffect, useEffectEvent, useMemo, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { Path, Svg } from 'react-native-svg';
import { cn, Section, Text } from '@/components/ui';
import { usePalette } from '@/hooks/ui/usePalette';
import { SIGNATURE_BOX } from '@/types/document';

const { width: BOX_WIDTH, height: BOX_HEIGHT } = SIGNATURE_BOX;

/** Converts a touch position on a pad that is `padWidth` wide to "x y" within `SIGNATURE_BOX`. */
const formatPoint = ({ x, y }: { x: number; y: number }, padWidth: number): string => {
	const scale = BOX_WIDTH / padWidth;
	const clamp = (value: number, max: number): number => Math.round(Math.min(max, Math.max(0, value)));
	return `${clamp(x * scale, BOX_WIDTH)} ${clamp(y * scale, BOX_HEIGHT)}`;
};

interface SignaturePadProps {
	error?: string;
	/** Called with the SVG path data of all strokes. */
	onChange(path: string): void;
}

export const SignaturePad = ({ error, onChange }: SignaturePadProps): ReactNode => {
	const palette = usePalette();
	const [padWidth, setPadWidth] = useState(BOX_WIDTH);
	const [path, setPath] = useState('');
	const reportPath = useEffectEvent(onChange);
	useEffect(() => {
		reportPath(path);
	}, [path]);

	const drawGesture = useMemo(
		() =>
			Gesture.Pan()
				.runOnJS(true)
				.minDistance(0)
				.onBegin((touch) => setPath((previous) => `${previous}M${formatPoint(touch, padWidth)}`))
				.onUpdate((touch) => setPath((previous) => `${previous}L${formatPoint(touch, padWidth)}`)),
		[padWidth],
	);

	return (
		<Section title='Signature' action={{ label: 'Clear', onPress: () => setPath('') }}>
			<GestureDetector gesture={drawGesture}>
				<View
					accessible
					collapsable={false}
					role='img'
					aria-label='Signature pad'
					style={{ aspectRatio: BOX_WIDTH / BOX_HEIGHT }}
					className={cn('w-full rounded-md border bg-field', error ? 'border-danger' : 'border-outline')}
					onLayout={({ nativeEvent }) => setPadWidth(nativeEvent.layout.width)}>
					<View className='absolute inset-x-5 bottom-10 h-px bg-outline' />
					<Svg width='100%' height='100%' viewBox={`0 0 ${BOX_WIDTH} ${BOX_HEIGHT}`}>
						{path !== '' && (
							<Path
								d={path}
								fill='none'
								stroke={palette.ink}
								strokeWidth={4}
								strokeLinecap='round'
								strokeLinejoin='round'
							/>
						)}
					</Svg>
				</View>
			</GestureDetector>
			{!!error && (
				<Text role='alert' look='label' tone='danger'>
					{error}
				</Text>
			)}
		</Section>
	);
};
