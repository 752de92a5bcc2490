import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { DocumentProps } from '@/components/Documents/WithDocument';
import { Button, cn, COLUMN, goBack, Screen, Split, Text, Toggle, Waiting } from '@/components/ui';
import { useServices } from '@/hooks/app/useServices';
import { useDocumentChanges } from '@/hooks/documents/useDocumentChanges';
import { usePdf } from '@/hooks/documents/usePdf';
import { useProfile } from '@/hooks/profile/useProfile';
import { usePrompts } from '@/hooks/ui/usePrompts';
import { canEdit } from '@/utils/documents/status';

const MARK_SENT_QUESTION = {
	title: 'Did you send it?',
	message: 'Mark it as sent to keep track of who has yet to answer.',
	yes: 'Mark Sent',
	no: 'Not yet',
};

export const Preview = ({ document }: DocumentProps): ReactNode => {
	const { PagePreview } = useServices().views;
	const { html, share } = usePdf(document);
	const changes = useDocumentChanges(document.id);
	const profile = useProfile();
	const { ask } = usePrompts();

	const shareAndOfferMarkSent = async (): Promise<void> => {
		const isShared = await share();
		if (!isShared || document.status !== 'draft') return;
		if (!(await ask(MARK_SENT_QUESTION))) return;
		if (await changes.step('send')) goBack();
	};

	return (
		<Screen
			fixed
			title='Preview'
			footer={
				<>
					{canEdit(document) && (
						<Toggle
							label='Hide quantities and rates'
							value={document.hideRates}
							onChange={(hideRates) => changes.changeDetails({ hideRates })}
						/>
					)}
					<Button
						icon='share-outline'
						label={document.needsReview ? 'Approve and share' : 'Share PDF'}
						onPress={shareAndOfferMarkSent}
					/>
				</>
			}>
			<View className={cn(COLUMN, 'flex-1 gap-1 pb-3')}>
				<Split>
					{document.needsReview && (
						<Text look='label' tone='warning' className='py-1'>
							Check every amount
						</Text>
					)}
					{profile.name === '' && (
						<Button
							variant='link'
							icon='add-circle-outline'
							label='Add business details'
							className='-mx-2'
							onPress={() => router.navigate('/profile/business')}
						/>
					)}
				</Split>
				<View className='flex-1 overflow-hidden rounded-md border border-outline bg-field'>
					{html ? <PagePreview html={html} label={`Preview of ${document.number}`} /> : <Waiting />}
				</View>
			</View>
		</Screen>
	);
};
