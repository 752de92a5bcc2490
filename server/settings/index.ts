import { z } from 'zod';
import { readSettings, type Variables } from './read';
import { databaseSettingsSchema, listenSettingsSchema, policySettingsSchema } from './service';
import { appleSettingsSchema, playSettingsSchema, type AppleSettings, type PlaySettings } from './stores';
import { modelSettingsSchema, speechSettingsSchema } from './upstreams';

const coreSchema = listenSettingsSchema
	.extend({ STORES: z.enum(['both', 'apple', 'play'], { error: 'both, apple or play' }).optional() })
	.and(databaseSettingsSchema)
	.and(policySettingsSchema)
	.and(modelSettingsSchema)
	.and(speechSettingsSchema);

export interface StoreSettings {
	apple?: AppleSettings;
	play?: PlaySettings;
}

export type ProductionSettings = z.infer<typeof coreSchema> & StoreSettings;

/** Both stores are required unless STORES names one, so that a forgotten store cannot turn its subscribers away. */
export const readProductionSettings = (variables: Variables): ProductionSettings => {
	const apple: z.ZodType<StoreSettings> = appleSettingsSchema.transform((settings) => ({ apple: settings }));
	const play: z.ZodType<StoreSettings> = playSettingsSchema.transform((settings) => ({ play: settings }));
	const only = variables.STORES?.trim();
	const stores = only === 'apple' || only === 'play' ? { apple, play }[only] : apple.and(play);
	return readSettings(coreSchema.and(stores), variables);
};
