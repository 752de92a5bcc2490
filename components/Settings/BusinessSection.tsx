import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { NumberingSheet } from '@/components/Profile/NumberingSheet';
import { Card, MenuRow, Section } from '@/components/ui';
import { useNumbering, type Numbering } from '@/hooks/profile/useNumbering';
import { useProfile } from '@/hooks/profile/useProfile';
import { useFormat } from '@/hooks/ui/useFormat';
import { documentNumber } from '@/utils/documents/numbering';
import { counted, dotted } from '@/utils/wording';
import { LogoRow } from './LogoRow';

const describeNextNumbers = ({ numberPrefixEst, nextEst, numberPrefixInv, nextInv }: Numbering): string =>
	`Next: ${documentNumber(numberPrefixEst, nextEst)} and ${documentNumber(numberPrefixInv, nextInv)}`;

export const BusinessSection = (): ReactNode => {
	const profile = useProfile();
	const numbering = useNumbering();
	const format = useFormat();
	const [isEditingNumbering, setIsEditingNumbering] = useState(false);
	const hasPaymentDetails = profile.paymentInstructions !== '' || profile.paymentLink !== '';

	return (
		<Section title='Business'>
			<Card className='py-1'>
				<MenuRow
					leadsOn
					icon='briefcase-outline'
					label='Business profile'
					detail={profile.name || 'Name, license number and contact details'}
					onPress={() => router.navigate('/profile/business')}
				/>
				<MenuRow
					leadsOn
					icon='options-outline'
					label='Defaults'
					detail={dotted(
						profile.currency,
						`tax ${format.number(profile.taxRatePct)}%`,
						`due in ${counted(profile.paymentDays, 'day')}`,
					)}
					onPress={() => router.navigate('/profile/defaults')}
				/>
				<MenuRow
					leadsOn
					icon='qr-code-outline'
					label='How to pay'
					detail={hasPaymentDetails ? 'Shown on invoices and reminders' : 'Add instructions or a payment link'}
					onPress={() => router.navigate('/profile/payment')}
				/>
				<MenuRow
					leadsOn
					icon='list-outline'
					label='Numbering'
					detail={numbering ? describeNextNumbers(numbering) : 'Next: …'}
					onPress={() => setIsEditingNumbering(true)}
				/>
				<LogoRow />
			</Card>
			{isEditingNumbering && numbering && (
				<NumberingSheet numbering={numbering} onClose={() => setIsEditingNumbering(false)} />
			)}
		</Section>
	);
};
