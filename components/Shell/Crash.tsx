import { useQueryErrorResetBoundary } from '@tanstack/react-query';
import { router, type ErrorBoundaryProps } from 'expo-router';
import type { ReactNode } from 'react';
import { Button } from '@/components/ui';
import { Trouble } from './Trouble';

export const Crash = ({ retry }: ErrorBoundaryProps): ReactNode => {
	const failedReads = useQueryErrorResetBoundary();
	const tryAgain = (): Promise<void> => {
		failedReads.reset();
		return retry();
	};

	return (
		<Trouble title='This screen ran into a problem' message='Everything that you saved is safe.' onRetry={tryAgain}>
			<Button
				variant='outline'
				label='Go to Home'
				onPress={() => {
					router.replace('/');
					return tryAgain();
				}}
			/>
		</Trouble>
	);
};
