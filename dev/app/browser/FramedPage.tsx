import { type ReactNode, useState } from 'react';
import { ScrollView, View } from 'react-native';
import type { PagePreviewProps } from '@/services/views';

const VIEWPORT_WIDTH = /<meta[^>]+\bwidth=(\d+(?:\.\d+)?)/;

/** A frame ignores the viewport tag, so the page is laid out at its own width and scaled to fit. */
export const FramedPage = ({ html, label }: PagePreviewProps): ReactNode => {
	const [room, setRoom] = useState(0);
	const [height, setHeight] = useState(0);
	const width = Number(VIEWPORT_WIDTH.exec(html)?.[1]);
	const scale = room / width;

	return (
		<ScrollView tabIndex={0}>
			<View
				style={{ height: height * scale, overflow: 'hidden' }}
				onLayout={({ nativeEvent }) => setRoom(nativeEvent.layout.width)}>
				<iframe
					title={label}
					srcDoc={html}
					// No script runs. The shared origin only lets the page be measured.
					sandbox='allow-same-origin'
					onLoad={({ currentTarget: { contentDocument: page } }) => {
						page?.addEventListener('click', (event) => event.preventDefault());
						setHeight(Math.ceil(page?.documentElement.getBoundingClientRect().height ?? 0));
					}}
					style={{
						width,
						height,
						flex: 'none',
						border: 0,
						background: 'white',
						scale: `${scale}`,
						transformOrigin: '0 0',
					}}
				/>
			</View>
		</ScrollView>
	);
};
