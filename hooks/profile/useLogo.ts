import { saveLogo } from '@/db/profile';
import { useChange } from '@/hooks/app/useChange';
import { useLive } from '@/hooks/app/useLive';
import { useRuntime } from '@/hooks/app/useRuntime';
import { currentTier } from '@/operations/entitlement';
import { logoQuery } from '@/operations/queries';
import { prompt } from '@/store/prompts';

interface Logo {
	uri: string | null;
	choose(): Promise<void>;
	remove(): Promise<boolean>;
}

/** The database holds the logo, so that it travels with a backup. The file is a copy to show. */
export const useLogo = (): Logo => {
	const runtime = useRuntime();
	const { files, pickers } = runtime.services;
	const save = useChange(saveLogo);
	const uri = useLive((db) => ({
		...logoQuery(db),
		queryKey: ['logoFile'],
		queryFn: async () => {
			const logo = await logoQuery(db).queryFn();
			return logo && files.saveLogo(logo);
		},
	}));

	return {
		uri: uri ?? null,
		choose: async () => {
			if (currentTier(runtime) === 'free' && !(await prompt('paywall', 'logo'))) return;
			const logo = await pickers.pickLogo();
			if (logo) await save(logo);
		},
		remove: () => save(null),
	};
};
