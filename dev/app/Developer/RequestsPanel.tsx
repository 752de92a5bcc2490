import type { ReactNode } from 'react';
import { Card, Text } from '@/components/ui';
import { useDevStore } from '@/dev/app/store';

export const RequestsPanel = (): ReactNode => {
	const requests = useDevStore((state) => state.requests);
	if (requests.length === 0) return <Text tone='soft'>No requests yet.</Text>;

	return [...requests].reverse().map(({ path, body }, index) => (
		<Card key={index}>
			<Text look='strong'>POST {path}</Text>
			<Text selectable look='caption'>
				{body}
			</Text>
		</Card>
	));
};
