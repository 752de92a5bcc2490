import { wordSet } from '@/utils/text/vocabulary/lists';

/** A phone number follows within a few words. */
export const PHONE_LEADS = wordSet(`
	call callback called cell cellphone contact dial fax landline mob mobile num number ph phone reach reached tel
	telephone text txt whatsapp
`);

/** The long number after one of these is not a phone: "part number 5304506469". */
export const CODE_LEADS = wordSet(`
	account acct claim code confirmation invoice item license lockbox model order part permit pn po policy serial sku sn
	ticket tracking upc
`);

export const EXTENSION_WORDS = wordSet('ext extension x');

/** An e-mail address starts right after one of these. `_` joins two words. */
export const EMAIL_LEADS = wordSet(`
	address_is copy_to email email_is email_to estimate_to her_at him_at invoice_to it_to mail mail_is me_at quote_to
	receipt_to send_to them_at
`);

/** The signs of an e-mail address, as they are said. */
export const EMAIL_SIGNS = wordSet('dash dot hyphen period underscore');

/** After "at", these need no "dot com". */
export const MAIL_HOSTS = wordSet('aol comcast gmail hotmail icloud msn outlook protonmail sbcglobal yahoo ymail');

export const DOMAIN_ENDINGS = wordSet('au biz ca co com de edu fr gov info io mil mx net org uk us');

/** These may interrupt a spoken phone number. */
export const PHONE_FILLERS = wordSet('dash er uh um');
