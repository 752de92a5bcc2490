import { createPrivateKey, X509Certificate } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { z } from 'zod';
import { converted, text } from './read';

const address = z.url({ protocol: /^https?$/, error: 'an http or https address' });

const privateKey = (type: 'ec' | 'rsa'): z.ZodString =>
	z.string().refine((pem) => createPrivateKey(pem).asymmetricKeyType === type);

export const appleSettingsSchema = z.object({
	APPLE_BUNDLE_ID: text("the iOS app's bundle identifier"),
	APPLE_APP_ID: z.coerce.number({ error: "the app's numeric Apple ID from App Store Connect" }).int().positive(),
	APPLE_ROOT_CERT_FILES: converted("the paths of Apple's root certificates, with commas between them", (paths) =>
		paths.split(',').map((path) => new X509Certificate(readFileSync(path.trim())).raw),
	),
	APPLE_ISSUER_ID: text('the issuer ID of an In-App Purchase key from App Store Connect'),
	APPLE_KEY_ID: text("the In-App Purchase key's ID"),
	APPLE_KEY_FILE: converted("the path of the In-App Purchase key's .p8 file", (path) =>
		privateKey('ec').parse(readFileSync(path, 'utf8')),
	),
	APPLE_API_URL: address.default('https://api.storekit.apple.com'),
	APPLE_SANDBOX_API_URL: address.default('https://api.storekit-sandbox.apple.com'),
});
export type AppleSettings = z.infer<typeof appleSettingsSchema>;

const serviceAccountSchema = z.object({ client_email: z.string(), private_key: privateKey('rsa'), token_uri: address });

export const playSettingsSchema = z.object({
	PLAY_PACKAGE_NAME: text("the Android app's package name"),
	PLAY_SERVICE_ACCOUNT_FILE: converted("the path of a Google service account's JSON key", (path) =>
		serviceAccountSchema.parse(JSON.parse(readFileSync(path, 'utf8'))),
	),
	PLAY_API_URL: address.default('https://androidpublisher.googleapis.com'),
});
export type PlaySettings = z.infer<typeof playSettingsSchema>;
