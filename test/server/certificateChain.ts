import { generateKeyPairSync, sign, X509Certificate } from 'node:crypto';
import { KJUR } from 'jsrsasign';

/** The marks that Apple puts on its intermediate and its signing certificates. */
const INTERMEDIATE_MARK = '1.2.840.113635.100.6.2.1';
const LEAF_MARK = '1.2.840.113635.100.6.11.1';

const issue = (name: string, ext: { extname: string }[], issuer?: { name: string; privateKey: string }) => {
	const { publicKey, privateKey } = generateKeyPairSync('ec', {
		namedCurve: 'P-256',
		publicKeyEncoding: { type: 'spki', format: 'pem' },
		privateKeyEncoding: { type: 'pkcs8', format: 'pem' },
	});
	const certificate = new KJUR.asn1.x509.Certificate({
		version: 3,
		serial: { int: 1 },
		issuer: { str: `/CN=${issuer?.name ?? name}` },
		subject: { str: `/CN=${name}` },
		notbefore: '200101000000Z',
		notafter: '491231000000Z',
		sbjpubkey: publicKey,
		ext,
		sigalg: 'SHA256withECDSA',
		cakey: issuer?.privateKey ?? privateKey,
	});
	return { name, privateKey, der: new X509Certificate(certificate.getPEM()).raw };
};

/** A new chain in the shape of Apple's, and a way to sign with its leaf. */
export const generateChain = () => {
	const authority = { extname: 'basicConstraints', cA: true };
	const mark = (extname: string) => ({ extname, extn: '0500' });
	const root = issue('Test Root', [authority]);
	const intermediate = issue('Test Intermediate', [authority, mark(INTERMEDIATE_MARK)], root);
	const leaf = issue('Test Signing', [mark(LEAF_MARK)], intermediate);
	const header = { alg: 'ES256', x5c: [leaf, intermediate, root].map(({ der }) => der.toString('base64')) };

	return {
		root: root.der,
		sign: (payload: object) => {
			const content = [header, payload]
				.map((part) => Buffer.from(JSON.stringify(part)).toString('base64url'))
				.join('.');
			const signature = sign('sha256', Buffer.from(content), { key: leaf.privateKey, dsaEncoding: 'ieee-p1363' });
			return `${content}.${signature.toString('base64url')}`;
		},
	};
};
