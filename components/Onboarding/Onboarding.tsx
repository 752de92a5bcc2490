import { Redirect } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useSetting } from '@/hooks/app/useSetting';
import { BusinessStep, DefaultsStep, PricesStep } from './steps';

const STEPS = [BusinessStep, DefaultsStep, PricesStep];

export const Onboarding = (): ReactNode => {
	const [isOnboarded, setOnboarded] = useSetting('onboarded');
	const [stepIndex, setStepIndex] = useState(0);
	const Step = STEPS[stepIndex];
	if (isOnboarded || !Step) return <Redirect href='/' />;

	return (
		<Step
			stepIndex={stepIndex}
			stepCount={STEPS.length}
			onStepChange={setStepIndex}
			onFinish={() => setOnboarded(true)}
		/>
	);
};
