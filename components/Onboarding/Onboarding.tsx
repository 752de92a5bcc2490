import { Redirect } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useStartersForm } from '@/components/PriceBook/StarterFields';
import { useSetting } from '@/hooks/app/useSetting';
import { BusinessStep, DefaultsStep, PricesStep } from './steps';

const STEP_COUNT = 3;

export const Onboarding = (): ReactNode => {
	const [isOnboarded, setOnboarded] = useSetting('onboarded');
	const [stepIndex, setStepIndex] = useState(0);
	// Prices are saved only on Finish, so their form outlives its step.
	const pricesForm = useStartersForm();
	if (isOnboarded) return <Redirect href='/' />;

	const stepProps = {
		stepIndex,
		stepCount: STEP_COUNT,
		onStepChange: setStepIndex,
		onFinish: () => setOnboarded(true),
	};
	if (stepIndex === 0) return <BusinessStep {...stepProps} />;
	if (stepIndex === 1) return <DefaultsStep {...stepProps} />;
	return <PricesStep {...stepProps} form={pricesForm} />;
};
