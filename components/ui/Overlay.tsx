import { useIsFocused } from 'expo-router';
import { useEffect, useId, useLayoutEffect, type ReactNode } from 'react';
import { Keyboard, Pressable } from 'react-native';
import { createStore, useStore } from 'zustand';
import { addBackListener } from './backButton';
import { cn } from './cn';
import { DoubleTapGuard } from './DoubleTapGuard';
import { Layer } from './Layer';

// Sheets and dialogs are drawn in the app's own view tree. As native modals on iOS, one could not open while another
// was closing, and neither could the share sheet.

interface OverlayProps {
	onClose(): unknown;
	/** Hides the overlay without unmounting its content. */
	isHidden?: boolean;
	children: ReactNode;
}

interface OverlayEntry extends OverlayProps {
	isScreenFocused: boolean;
}

const overlayStore = createStore<Record<string, OverlayEntry>>(() => ({}));

const isShown = ({ isScreenFocused, isHidden }: OverlayEntry): boolean => isScreenFocused && !isHidden;

const updateOverlay = (id: string, entry: OverlayEntry): void => {
	const current = overlayStore.getState()[id];
	// While it is not shown, an overlay keeps its last children, so that they are not re-rendered.
	const { children } = current && !isShown(entry) ? current : entry;
	overlayStore.setState({ [id]: { ...entry, children } });
};

const removeOverlay = (id: string): void => overlayStore.setState(({ [id]: _removed, ...others }) => others, true);

/**
 * Renders `children` above the whole app while the owning screen is focused.
 * New props reach the children one commit late, so a text input's state must be held inside the overlay.
 */
export const Overlay = (props: OverlayProps): ReactNode => {
	const id = useId();
	const isScreenFocused = useIsFocused();

	useLayoutEffect(() => {
		Keyboard.dismiss();
		return () => removeOverlay(id);
	}, [id]);
	useLayoutEffect(() => updateOverlay(id, { ...props, isScreenFocused }));

	return null;
};

interface OverlayLayerProps {
	id: string;
	isVisible: boolean;
	isCovered: boolean;
	children: ReactNode;
}

const OverlayLayer = ({ id, isVisible, isCovered, children }: OverlayLayerProps): ReactNode => (
	<Layer covered={isCovered} className={cn('absolute inset-0', !isVisible && 'hidden')}>
		<Pressable
			aria-hidden
			tabIndex={-1}
			className='absolute inset-0 bg-scrim'
			onPress={() => overlayStore.getState()[id]?.onClose()}
		/>
		{children}
	</Layer>
);

interface OverlayHostProps {
	children: ReactNode;
}

export const OverlayHost = ({ children }: OverlayHostProps): ReactNode => {
	const overlays = useStore(overlayStore);
	const [topId, top] = Object.entries(overlays).findLast(([, overlay]) => isShown(overlay)) ?? [];
	// A hidden overlay may return, so a screen reader's focus does not move beneath it until it has closed.
	const isScreenCovered = Object.values(overlays).some(({ isScreenFocused }) => isScreenFocused);

	useEffect(() => top && addBackListener(top.onClose), [top]);

	return (
		<>
			<Layer covered={isScreenCovered} className='flex-1'>
				{children}
			</Layer>
			{Object.entries(overlays).map(([id, overlay]) => (
				<OverlayLayer key={id} id={id} isVisible={isShown(overlay)} isCovered={overlay !== top}>
					{overlay.children}
				</OverlayLayer>
			))}
			<DoubleTapGuard key={topId} />
		</>
	);
};
