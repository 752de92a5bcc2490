import type { ReactNode } from 'react';
import { View } from 'react-native';
import { IconTile, Text, YIELDS } from '@/components/ui';
import type { Contact } from '@/types/customer';
import { dotted } from '@/utils/wording';

export const contactLine = ({ address, phone, email }: Contact): string => dotted(address, phone || email);

interface ContactSummaryProps {
	contact: Contact;
}

/** Goes in a row. */
export const ContactSummary = ({ contact }: ContactSummaryProps): ReactNode => (
	<>
		<IconTile name='person' />
		<View className={YIELDS}>
			<Text look='strong'>{contact.name}</Text>
			{[contact.address, contact.phone || contact.email].filter(Boolean).map((detail, index) => (
				<Text key={index} look='caption'>
					{detail}
				</Text>
			))}
		</View>
	</>
);
