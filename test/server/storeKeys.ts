import { verify, type KeyObject } from 'node:crypto';

export const APP_ID = 'com.example.sayso';

export const DAY = 24 * 60 * 60 * 1000;

export const pemOf = (privateKey: KeyObject) => privateKey.export({ type: 'pkcs8', format: 'pem' });

/** The claims of a JWT, if this key signed it. */
export const claimsOf = (jwt: string, key: KeyObject) => {
	const [header, payload = '', signature = ''] = jwt.split('.');
	const content = Buffer.from(`${header}.${payload}`);
	const signed = verify('sha256', content, { key, dsaEncoding: 'ieee-p1363' }, Buffer.from(signature, 'base64url'));
	return signed ? JSON.parse(Buffer.from(payload, 'base64url').toString()) : null;
};
