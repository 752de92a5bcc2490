import type { ReactNode } from 'react';
import { Button, Card, Text, Wrap, type IconName } from '@/components/ui';
import { useServices } from '@/hooks/app/useServices';
import { usePrompts } from '@/hooks/ui/usePrompts';
import type { Contact } from '@/types/customer';
import { contactLinks } from '@/utils/contactLinks';

interface ContactCardProps {
	contact: Contact;
}

export const ContactCard = ({ contact }: ContactCardProps): ReactNode => {
	const { device } = useServices();
	const { toast } = usePrompts();
	const links = contactLinks(contact);
	const details = [contact.address, contact.phone, contact.email].filter(Boolean).join('\n');

	const reach = (label: string, icon: IconName, link: string | null): ReactNode =>
		link && (
			<Button
				{...{ label, icon }}
				variant='outline'
				className='mt-1.5 min-h-12 grow px-2'
				onPress={async () => (await device.openLink(link)) || toast('No app on this phone can do that')}
			/>
		);

	return (
		<Card className='gap-1'>
			<Text look='title'>{contact.name}</Text>
			<Text tone='soft' selectable>
				{details || 'No contact details yet.'}
			</Text>
			<Wrap>
				{reach('Call', 'call-outline', links.call)}
				{reach('Text', 'chatbubble-outline', links.text)}
				{reach('Email', 'mail-outline', links.email)}
			</Wrap>
		</Card>
	);
};
