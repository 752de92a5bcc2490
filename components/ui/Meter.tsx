import type { ReactNode } from 'react';
import { View } from 'react-native';

interface MeterProps {
	label: string;
	/** From 0 to 1. */
	share: number;
}

export const Meter = ({ label, share }: MeterProps): ReactNode => {
	const percent = Math.round(share * 100);
	return (
		<View
			role='progressbar'
			aria-label={label}
			aria-valuemin={0}
			aria-valuemax={100}
			aria-valuenow={percent}
			className='h-2 overflow-hidden rounded-full bg-rule'>
			<View className='h-2 rounded-full bg-fill' style={{ width: `${percent}%` }} />
		</View>
	);
};
