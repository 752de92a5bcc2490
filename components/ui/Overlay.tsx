import { useIsFocused } from 'expo-router';
import { useEffect, useId, useLayoutEffect, type ReactNode } from 'react';
import { Keyboard, Pressable } from 'react-native';
import { create } from 'zustand';
import { addBackListener } from './backButton';
import { cn } from './cn';
import { Layer } from './Layer';

// Sheets and dialogs are drawn in the app's own view tree. As native modals on iOS, one could not open while another
// was closing, and neither could the share sheet.

interface OverlayProps {
	onClose(): unknown;
	/** Hides the overlay without unmounting its content. */
	isHidden?: boolean;
	children: ReactNode;
}

const useOverlays = create<Record<string, OverlayProps & { shown: boolean }>>(() => ({}));

/**
 * Renders `children` above the whole app while the owning screen is focused.
 * New props reach the children one commit late, so a text input's state must be held inside the overlay.
 */
export const Overlay = (props: OverlayProps): ReactNode => {
	const id = useId();
	const shown = useIsFocused() && !props.isHidden;

	useLayoutEffect(() => {
		Keyboard.dismiss();
		return () => useOverlays.setState(({ [id]: _closed, ...others }) => others, true);
	}, [id]);
	useLayoutEffect(() => {
		// A hidden overlay keeps its last props, so that it is not re-rendered until it is shown again.
		const current = useOverlays.getState()[id];
		if (shown || !current) useOverlays.setState({ [id]: { ...props, shown } });
		else if (current.shown) useOverlays.setState({ [id]: { ...current, shown } });
	});

	return null;
};

interface OverlayHostProps {
	children: ReactNode;
}

export const OverlayHost = ({ children }: OverlayHostProps): ReactNode => {
	const overlays = useOverlays();
	const top = Object.values(overlays).findLast(({ shown }) => shown);

	useEffect(() => top && addBackListener(top.onClose), [top]);

	return (
		<>
			<Layer covered={top !== undefined} className='flex-1'>
				{children}
			</Layer>
			{Object.entries(overlays).map(([id, overlay]) => (
				<Layer key={id} covered={overlay !== top} className={cn('absolute inset-0', !overlay.shown && 'hidden')}>
					<Pressable
						aria-hidden
						tabIndex={-1}
						className='absolute inset-0 bg-scrim'
						onPress={() => overlay.onClose()}
					/>
					{overlay.children}
				</Layer>
			))}
		</>
	);
};
