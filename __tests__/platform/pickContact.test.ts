import { presentContactPickerAsync, requestPermissionsAsync } from 'expo-contacts/legacy';
import { pickContact } from '@/platform/pickContact';
import { NO_CONTACT } from '@/types/customer';
import { androidTest, iosTest } from './fakes/os';

jest.mock('expo-contacts/legacy', () => ({
	presentContactPickerAsync: jest.fn(),
	requestPermissionsAsync: jest.fn(async () => ({ granted: true })),
}));

const picking = (contact) => {
	presentContactPickerAsync.mockResolvedValue(contact);
	return pickContact();
};

beforeEach(() => jest.clearAllMocks());

test('a contact gives its name, main phone, email and address on one line', async () => {
	const { value } = await picking({
		firstName: 'Dana',
		lastName: 'Lee',
		phoneNumbers: [{ number: '555-0199' }, { number: '555-0100', isPrimary: true }],
		emails: [{ email: 'dana@example.com' }],
		addresses: [{ street: '14 Alder Court\nUnit 2', city: 'Bend', region: 'OR', postalCode: '97701' }],
	});
	expect(value).toEqual({
		name: 'Dana Lee',
		phone: '555-0100',
		email: 'dana@example.com',
		address: '14 Alder Court, Unit 2, Bend, OR 97701',
	});
});

test('a company with no details gives its name and empty fields', async () => {
	const { value } = await picking({ company: 'Harbor Café', phoneNumbers: [] });
	expect(value).toEqual({ ...NO_CONTACT, name: 'Harbor Café' });
});

test('backing out is no error', async () => {
	expect(await picking(null)).toEqual({ ok: false, reason: 'cancelled' });
});

iosTest('no permission is asked', async () => {
	await picking({ name: 'Dana Lee' });
	expect(requestPermissionsAsync).not.toHaveBeenCalled();
});

androidTest('a refusal opens no picker', async () => {
	requestPermissionsAsync.mockResolvedValueOnce({ granted: false });
	expect(await pickContact()).toEqual({ ok: false, reason: 'denied' });
	expect(presentContactPickerAsync).not.toHaveBeenCalled();
});
