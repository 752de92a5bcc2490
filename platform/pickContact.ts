// The newer API's picker gives only an ID, and reading that on iOS takes access to the whole address book.
import { type Address, presentContactPickerAsync, requestPermissionsAsync } from 'expo-contacts/legacy';
import { Platform } from 'react-native';
import type { Pickers } from '@/services/pickers';

const joined = (separator: string, parts: (string | undefined)[]) =>
	parts
		.map((part) => part?.trim())
		.filter(Boolean)
		.join(separator);

const preferred = <Entry extends { isPrimary?: boolean }>(entries: Entry[] | undefined) =>
	entries?.find((entry) => entry.isPrimary) ?? entries?.[0];

const addressLine = ({ street, city, region, postalCode }: Address) =>
	joined(', ', [...(street?.split('\n') ?? []), city, joined(' ', [region, postalCode])]);

export const pickContact: Pickers['pickContact'] = async () => {
	// iOS hands over the one contact chosen with no permission. Android's picker gives an ID that must be looked up.
	if (Platform.OS === 'android' && !(await requestPermissionsAsync()).granted) return { ok: false, reason: 'denied' };

	const picked = await presentContactPickerAsync();
	if (!picked) return { ok: false, reason: 'cancelled' };

	const address = picked.addresses?.[0];
	return {
		ok: true,
		value: {
			name: picked.name || joined(' ', [picked.firstName, picked.lastName]) || picked.company || '',
			phone: preferred(picked.phoneNumbers)?.number ?? '',
			email: preferred(picked.emails)?.email ?? '',
			address: address ? addressLine(address) : '',
		},
	};
};
