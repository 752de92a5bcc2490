import { cva, type VariantProps } from 'class-variance-authority';
import type { ReactNode } from 'react';
import { Text, type Tone } from './Text';

const badge = cva('rounded-full border px-2.5 py-0.5', {
	variants: {
		variant: {
			plain: 'border-outline',
			info: 'border-link',
			success: 'border-success bg-success',
			danger: 'border-danger bg-danger',
			flag: 'border-flag bg-flag',
		},
	},
});

export type BadgeVariant = NonNullable<VariantProps<typeof badge>['variant']>;

const TONES: Record<BadgeVariant, Tone> = {
	plain: 'soft',
	info: 'link',
	success: 'on-fill',
	danger: 'on-fill',
	flag: 'on-flag',
};

interface BadgeProps {
	label: string;
	variant: BadgeVariant;
}

export const Badge = ({ label, variant }: BadgeProps): ReactNode => (
	<Text look='badge' tone={TONES[variant]} className={badge({ variant })}>
		{label}
	</Text>
);
