import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { Button, EmailField, Field, FormSheet, PhoneField } from '@/components/ui';
import { useServices } from '@/hooks/app/useServices';
import { usePrompts } from '@/hooks/ui/usePrompts';
import { contactSchema, type Contact, type CustomerChoice } from '@/types/customer';
import { contactFormSchema } from './contactForm';

const CONTACTS_OFF = {
	title: 'Sayso can’t open your contacts',
	message: 'Allow it in Settings, or type the details here.',
	yes: 'Open Settings',
};

interface ContactSheetProps {
	customer: CustomerChoice;
	onSave(contact: Contact): Promise<boolean> | boolean;
	onDelete?(): Promise<boolean>;
	onClose(): void;
}

export const ContactSheet = ({ customer, onDelete, ...sheet }: ContactSheetProps): ReactNode => {
	const { pickers, device } = useServices();
	const { ask } = usePrompts();
	const form = useForm({ resolver: zodResolver(contactFormSchema), defaultValues: contactSchema.parse(customer) });
	const { control } = form;

	const fillFromContacts = async (): Promise<void> => {
		const picked = await pickers.pickContact();
		if (picked.ok) form.reset(picked.value, { keepDefaultValues: true });
		else if (picked.reason === 'denied' && (await ask(CONTACTS_OFF))) await device.openSettings();
	};

	return (
		<FormSheet
			{...sheet}
			form={form}
			title={customer.id ? 'Edit customer' : 'New customer'}
			remove={onDelete && { label: 'Delete', run: onDelete }}>
			{!customer.id && (
				<Button variant='outline' icon='person-add-outline' label='Choose from contacts' onPress={fillFromContacts} />
			)}
			<Field control={control} name='name' label='Name' autoCapitalize='words' autoCorrect={false} />
			<PhoneField control={control} name='phone' />
			<EmailField control={control} name='email' />
			<Field control={control} name='address' label='Address' autoCapitalize='words' />
		</FormSheet>
	);
};
