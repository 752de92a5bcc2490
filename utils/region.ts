import type { Paper } from '@/types/paper';

/** Currencies with two decimals: each one's name, and the countries that use it. */
const CURRENCY_TABLE: Record<string, [name: string, countries: string]> = {
	USD: ['US dollar', 'US PR EC SV PA GU VI'],
	CAD: ['Canadian dollar', 'CA'],
	GBP: ['British pound', 'GB GG IM JE'],
	EUR: ['Euro', 'AT BE BG CY DE EE ES FI FR GR HR IE IT LT LU LV MC ME MT NL PT SI SK'],
	AUD: ['Australian dollar', 'AU'],
	NZD: ['New Zealand dollar', 'NZ'],
	AED: ['UAE dirham', 'AE'],
	ARS: ['Argentine peso', 'AR'],
	BBD: ['Barbados dollar', 'BB'],
	BRL: ['Brazilian real', 'BR'],
	BSD: ['Bahamian dollar', 'BS'],
	CHF: ['Swiss franc', 'CH LI'],
	CNY: ['Chinese yuan', 'CN'],
	CZK: ['Czech koruna', 'CZ'],
	DKK: ['Danish krone', 'DK'],
	DOP: ['Dominican peso', 'DO'],
	EGP: ['Egyptian pound', 'EG'],
	GHS: ['Ghanaian cedi', 'GH'],
	HKD: ['Hong Kong dollar', 'HK'],
	HUF: ['Hungarian forint', 'HU'],
	ILS: ['Israeli shekel', 'IL'],
	INR: ['Indian rupee', 'IN'],
	JMD: ['Jamaican dollar', 'JM'],
	KES: ['Kenyan shilling', 'KE'],
	MAD: ['Moroccan dirham', 'MA'],
	MXN: ['Mexican peso', 'MX'],
	MYR: ['Malaysian ringgit', 'MY'],
	NGN: ['Nigerian naira', 'NG'],
	NOK: ['Norwegian krone', 'NO'],
	PEN: ['Peruvian sol', 'PE'],
	PHP: ['Philippine peso', 'PH'],
	PKR: ['Pakistani rupee', 'PK'],
	PLN: ['Polish złoty', 'PL'],
	QAR: ['Qatari riyal', 'QA'],
	RON: ['Romanian leu', 'RO'],
	SAR: ['Saudi riyal', 'SA'],
	SEK: ['Swedish krona', 'SE'],
	SGD: ['Singapore dollar', 'SG'],
	THB: ['Thai baht', 'TH'],
	TRY: ['Turkish lira', 'TR'],
	TTD: ['Trinidad and Tobago dollar', 'TT'],
	UAH: ['Ukrainian hryvnia', 'UA'],
	ZAR: ['South African rand', 'ZA'],
};

export const CURRENCIES = Object.entries(CURRENCY_TABLE).map(([code, [name, countries]]) => ({
	code,
	name,
	countries: countries.split(' '),
}));

const LETTER_COUNTRIES = 'US CA MX PR GU VI PH CL CO CR DO GT PA SV VE'.split(' ');

interface Place {
	country: string | null;
	currency: string | null;
}

export const currencyOf = ({ country, currency }: Place): string =>
	(
		CURRENCIES.find(({ code }) => code === currency) ??
		CURRENCIES.find((each) => each.countries.includes(country ?? ''))
	)?.code ?? 'USD';

export const paperOf = ({ country }: Place): Paper => (LETTER_COUNTRIES.includes(country ?? 'US') ? 'letter' : 'a4');
