import { NO_CONTACT } from '@/types/customer';
import { readCustomerList } from '@/utils/csv';

const ADDRESS = '14 Alder Court, Unit 2, Springfield, IL 62701';
const DANA = { name: 'Dana Lee', phone: '555-0100', email: 'dana@example.com', address: ADDRESS };
const ACME = { ...NO_CONTACT, name: 'Acme, Inc.', phone: '+1 217 555 0142' };

const CLEAN = [
	'Name,Phone,Email,Address',
	`Dana Lee,555-0100,dana@example.com,"${ADDRESS}"`,
	'"Acme, Inc.",+1 217 555 0142,,',
];

it.each(
	Object.entries({
		'a clean file': CLEAN,
		'a title and empty rows': ['\uFEFFCustomers', '', ...CLEAN, ',,,'],
		'a title and no header': ['Customer list', ...CLEAN.slice(1)],
		'pasted cells in any order': [
			`dana@example.com\tDana Lee\t${ADDRESS}\t555-0100`,
			'\tAcme, Inc.\t\t+1 217 555 0142',
		],
		semicolons: [
			'CLIENT;Mobile #;E-mail address;Street address',
			`Dana Lee;555-0100;dana@example.com;${ADDRESS}`,
			'Acme, Inc.;+1 217 555 0142;;',
		],
		'Joist’s columns': [
			'Name,Email Address,Phone (mobile),Phone (other),Address,Address 2,City,State / Province,Zip / Postal Code,Private Notes',
			'Dana Lee,dana@example.com,555-0100,555-0101,14 Alder Court,Unit 2,Springfield,IL,62701,Dog in yard',
			'"Acme, Inc.",,,+1 217 555 0142,,,,,,',
		],
		'Jobber’s columns': [
			'J-ID,Is Company?,Display Name,Company Name,First Name,Last Name,Main Phone #s,E-mails,Billing Street 1,Billing City,Billing Country,Fax Phone #s,Work Phone #s,Service Street 1,Service Street 2,Service City,Service State,Service Zip code',
			'1,false,Dana Lee,,Dana,Lee,555-0100;555-0101,"dana@example.com,d@example.com",,,United States,,,14 Alder Court,Unit 2,Springfield,IL,62701',
			'2,true,,"Acme, Inc.",,,,,,,,555-0199,+1 217 555 0142,,,,,',
		],
		'a QuickBooks contact report': [
			'Ridge Plumbing,,,,,,',
			'Customer Contact List,,,,,,',
			',Customer,Phone Numbers,Email,Full Name,Billing Address,Shipping Address',
			`,Dana Lee,Phone: 555-0100 Mobile: 555-0101,dana@example.com,Dana Lee,"${ADDRESS}",9 Birch Lane`,
			',"Acme, Inc.",Phone: +1 217 555 0142,,Sam Ortiz,,',
		],
		'Google Contacts’ columns': [
			'First Name,Middle Name,Last Name,Organization Name,E-mail 1 - Label,E-mail 1 - Value,Phone 1 - Label,Phone 1 - Value,Address 1 - Label,Address 1 - Formatted,Address 1 - Street,Address 1 - City,Address 1 - Region,Address 1 - Postal Code,Address 1 - Extended Address',
			'Dana,,Lee,Lee Realty,* Home,dana@example.com,Mobile,555-0100 ::: 555-0101,Home,,14 Alder Court,Springfield,IL,62701,Unit 2',
			',,,"Acme, Inc.",,,Work,+1 217 555 0142,,,,,,,',
		],
	}),
)('reads the same customers from %s', (_, lines) => {
	expect(readCustomerList(lines.join('\r\n'))).toEqual({ items: [DANA, ACME], problems: [] });
});

it.each([
	['Dana Lee\nSam Ortiz'],
	['Name\nDana Lee\nSam Ortiz'],
	['Customers\n\nName\nDana Lee\nSam Ortiz'],
	['Name,Surname\nDana,Lee\nSam,Ortiz'],
	['Dana,Lee,555-0100\nSam,Ortiz,555-0101'],
	['Customer ID,Customer Name,Balance\n1,Dana Lee,0\n2,Sam Ortiz,40'],
])('finds whole names in %j', (text) => {
	expect(readCustomerList(text)).toMatchObject({
		items: [
			{ name: 'Dana Lee', address: '' },
			{ name: 'Sam Ortiz', address: '' },
		],
		problems: [],
	});
});

it('reads a typed line whose address has commas', () => {
	expect(readCustomerList(`Dana Lee, 555-0100, dana@example.com, ${ADDRESS}`).items).toEqual([DANA]);
});

it('keeps the lines of an address', () => {
	const { items } = readCustomerList(
		'Name,Address 1 - Formatted,Address 1 - City\nDana,"14 Alder Court\r\nSpringfield",Springfield',
	);
	expect(items[0].address).toBe('14 Alder Court\nSpringfield');
});

it('does not import a Numbers table name as a customer', () => {
	expect(readCustomerList('Table 1\r\nDana Lee,555-0100').items.map(({ name }) => name)).toEqual(['Dana Lee']);
});

it.each([
	['a ZIP code that lost its leading zero', 'Name,Street,City,State,Zip\nDana Lee,14 Alder,Salem,MA,1970'],
	['city, state and ZIP code in one column', 'Name,Street,City/State/Zip\nDana Lee,14 Alder,"Salem, MA 01970"'],
])('reads an address with %s', (_, text) => {
	expect(readCustomerList(text).items[0].address).toBe('14 Alder, Salem, MA 01970');
});
