import type { ReactNode } from 'react';
import { Split, Text } from '@/components/ui';

interface DetailRowProps {
	label: string;
	value: string;
}

export const DetailRow = ({ label, value }: DetailRowProps): ReactNode => (
	<Split role='group' aria-label={label}>
		<Text look='caption'>{label}</Text>
		<Text look='label'>{value}</Text>
	</Split>
);
