import type { ReactNode } from 'react';
import { Button, Card, Notice, Point, Screen } from '@/components/ui';
import { useServices } from '@/hooks/app/useServices';
import { useSetting } from '@/hooks/app/useSetting';

export const Privacy = (): ReactNode => {
	const { device, cloudFolder } = useServices();
	const [consentedTo, setConsentedTo] = useSetting('consentedTo');

	return (
		<Screen title='Privacy'>
			<Card className='gap-4 py-4'>
				<Point icon='phone-portrait' title='Your records stay with you'>
					Documents, customers and prices are kept on this phone{cloudFolder ? ' and in your private iCloud' : ''}.
					There is no account.
				</Point>
				<Point icon='document-text' title='What AI gets'>
					A draft sends the job text, with names and contact details removed, and items from your price book. A reminder
					sends the invoice number, amount and due date.
				</Point>
				<Point icon='mic' title='Recordings'>
					A recording is sent as you spoke it, to be turned into text. Then it is deleted from your phone.
				</Point>
				<Point icon='eye-off' title='No training, ads or tracking'>
					Nothing you send is used to train AI or kept on Sayso’s server, which only counts how much of your plan you
					have used.
				</Point>
			</Card>
			{consentedTo === null ? (
				<Notice
					title='Sayso asks before it sends anything'
					message='It will name who receives your text and recordings.'
				/>
			) : (
				<Notice
					tone='success'
					title='You agreed to send text and recordings'
					message='If you withdraw, Sayso asks again before it sends anything.'
					actions={[{ label: 'Withdraw', onPress: () => setConsentedTo(null) }]}
				/>
			)}
			<Button
				variant='outline'
				role='link'
				label='Privacy Policy'
				onPress={() => device.openLink(device.policyLinks.privacy)}
			/>
		</Screen>
	);
};
