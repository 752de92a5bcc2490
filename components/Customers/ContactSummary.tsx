import { createContext, type ReactNode } from 'react';
import { View } from 'react-native';
import { IconTile, Text, YIELDS } from '@/components/ui';
import { useRequiredContext } from '@/hooks/ui/useRequiredContext';
import type { Contact, CustomerChoice } from '@/types/customer';
import { dotted } from '@/utils/wording';

export const contactLine = ({ address, phone, email }: Contact): string => dotted(address, phone || email);

export const ContactContext = createContext<CustomerChoice | null>(null);

const ContactName = (): string => useRequiredContext(ContactContext).name;

const ContactDetails = (): ReactNode => {
	const { address, phone, email } = useRequiredContext(ContactContext);
	const details = [address, phone || email].filter(Boolean);
	return details.length > 0 && <Text look='caption'>{details.join('\n')}</Text>;
};

/** Shows the contact in `ContactContext`. The parent lays its children out in a row. */
export const ContactSummary = (): ReactNode => (
	<>
		<IconTile name='person' />
		<View className={YIELDS}>
			<Text look='strong'>
				<ContactName />
			</Text>
			<ContactDetails />
		</View>
	</>
);
