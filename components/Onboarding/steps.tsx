import type { ReactNode } from 'react';
import { RestoreOffer } from '@/components/Mirror/RestoreOffer';
import { StarterFields, type StartersForm } from '@/components/PriceBook/StarterFields';
import { BusinessFields, useBusinessForm } from '@/components/Profile/BusinessFields';
import { DefaultsFields, useDefaultsForm } from '@/components/Profile/DefaultsFields';
import { usePriceBookChanges } from '@/hooks/priceBook/usePriceBookChanges';
import { StepScreen, type StepProps } from './StepScreen';

export const BusinessStep = (props: StepProps): ReactNode => {
	const form = useBusinessForm();
	return (
		<StepScreen
			{...props}
			icon='mic'
			heading='Welcome to Sayso'
			description='Say the job and hand over an estimate before you leave. These details go at the top of it. No account needed.'
			onSubmit={() => form.trigger()}>
			<RestoreOffer />
			<BusinessFields form={form} />
		</StepScreen>
	);
};

export const DefaultsStep = (props: StepProps): ReactNode => {
	const form = useDefaultsForm();
	return (
		<StepScreen
			{...props}
			icon='receipt'
			heading='Tax and terms'
			description='New documents start with these. You can change them on any document, or in Settings.'
			onSubmit={() => form.trigger()}>
			<DefaultsFields form={form} />
		</StepScreen>
	);
};

export const PricesStep = ({ form, ...props }: StepProps & { form: StartersForm }): ReactNode => {
	const priceBook = usePriceBookChanges();

	const savePrices = async (): Promise<boolean> => {
		let isSaved = false;
		await form.handleSubmit(async ({ items }) => {
			isSaved = await priceBook.add(items);
		})();
		return isSaved;
	};

	return (
		<StepScreen
			{...props}
			icon='pricetags'
			heading='Your prices'
			description='Drafts use only your price book and the numbers you say. Leave out what you do not charge.'
			onSubmit={savePrices}>
			<StarterFields form={form} />
		</StepScreen>
	);
};
