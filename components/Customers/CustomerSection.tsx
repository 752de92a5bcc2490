import { useState, type ReactNode } from 'react';
import { Button, Card, Input, Section, Sheet, Split, Wrap } from '@/components/ui';
import { useCustomers } from '@/hooks/customers/useCustomers';
import { NO_CONTACT, type CustomerChoice } from '@/types/customer';
import { LIMITS } from '@/types/limits';
import { ContactSheet } from './ContactSheet';
import { ContactContext, contactLine, ContactSummary } from './ContactSummary';
import { CustomerChooser } from './CustomerChooser';
import { CustomerMatches } from './CustomerMatches';

const SOMEONE_NEW: CustomerChoice = { ...NO_CONTACT, id: null };
const SUGGESTIONS = 3;

interface CustomerSectionProps {
	value: CustomerChoice | null;
	onChange(choice: CustomerChoice | null): void;
	/** A saved customer whose details may be corrected here. A new one's always may. */
	correctableId?: string | null;
}

/** Picks a saved customer or enters a new one. A name is enough. */
export const CustomerSection = ({ value, onChange, correctableId }: CustomerSectionProps): ReactNode => {
	const customers = useCustomers();
	const [sheet, setSheet] = useState<'chooser' | 'details' | null>(null);
	const choice = value ?? SOMEONE_NEW;
	const settled = choice.id !== null || contactLine(choice) !== '';
	const matches = (!settled && choice.name.trim() && customers?.find(choice.name).slice(0, SUGGESTIONS)) || [];

	const close = (): void => setSheet(null);
	const choose = (chosen: CustomerChoice): true => {
		onChange(chosen);
		close();
		return true;
	};

	return (
		<Section
			title='Customer'
			action={
				!settled &&
				!!customers?.all.length && { label: 'Choose', icon: 'people-outline', onPress: () => setSheet('chooser') }
			}>
			{settled ? (
				<Card className='py-2'>
					<Split>
						<ContactContext value={choice}>
							<ContactSummary />
						</ContactContext>
						<Wrap className='-mr-2 max-w-full gap-0'>
							{(choice.id === null || choice.id === correctableId) && (
								<Button variant='link' label='Edit' onPress={() => setSheet('details')} />
							)}
							<Button variant='link' label='Change' onPress={() => onChange(null)} />
						</Wrap>
					</Split>
				</Card>
			) : (
				<Input
					hideLabel
					label='Customer name'
					placeholder='Name (optional)'
					autoCapitalize='words'
					autoCorrect={false}
					maxLength={LIMITS.nameChars}
					value={choice.name}
					onChangeText={(name) => onChange(name ? { ...SOMEONE_NEW, name } : null)}
					after={
						<Button
							variant='link'
							label='Details'
							aria-label='Customer details'
							className='-mr-2'
							onPress={() => setSheet('details')}
						/>
					}
				/>
			)}
			{matches.length > 0 && (
				<Card className='py-1'>
					<CustomerMatches customers={matches} onPick={choose} />
				</Card>
			)}
			{sheet === 'chooser' && customers && (
				<Sheet title='Choose a customer' onClose={close}>
					<CustomerChooser customers={customers} onPick={choose} />
				</Sheet>
			)}
			{sheet === 'details' && (
				<ContactSheet customer={choice} onSave={(contact) => choose({ ...choice, ...contact })} onClose={close} />
			)}
		</Section>
	);
};
