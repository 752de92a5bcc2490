import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { SHADOWS } from '@/context/tokens';
import { cn } from './cn';
import { Tap, type TapProps } from './Tap';

const CARD = 'rounded-xl bg-card px-3.5 py-3';

const styles = StyleSheet.create({ card: SHADOWS.card });

export const Card = ({ className, ...props }: ViewProps): ReactNode => (
	<View style={styles.card} className={cn(CARD, className)} {...props} />
);

export const TapCard = ({ className, ...props }: TapProps): ReactNode => (
	<Tap style={styles.card} className={cn(CARD, className)} {...props} />
);
