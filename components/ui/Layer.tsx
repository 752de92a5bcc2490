import type { ReactNode } from 'react';
import { Platform, View, type ViewProps } from 'react-native';

interface LayerProps extends ViewProps {
	covered: boolean;
}

/** While something lies over it, neither a screen reader nor the Tab key reaches into it. */
export const Layer = ({ covered, ...props }: LayerProps): ReactNode => (
	<View collapsable={false} aria-hidden={covered} {...(Platform.OS === 'web' && { inert: covered })} {...props} />
);
