import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Button, HeaderButton, IconTile, Meter, Screen, Text, type IconName } from '@/components/ui';

export interface StepProps {
	stepIndex: number;
	stepCount: number;
	onStepChange(stepIndex: number): void;
	onFinish(): void;
}

interface StepScreenProps extends StepProps {
	icon: IconName;
	heading: string;
	description: string;
	/** Validates and saves the step. Resolves to `true` if onboarding can advance. */
	onSubmit(): Promise<boolean>;
	children: ReactNode;
}

export const StepScreen = ({
	stepIndex,
	stepCount,
	onStepChange,
	onFinish,
	icon,
	heading,
	description,
	onSubmit,
	children,
}: StepScreenProps): ReactNode => {
	const isLastStep = stepIndex === stepCount - 1;

	const submitStep = async (): Promise<void> => {
		if (!(await onSubmit())) return;
		if (isLastStep) onFinish();
		else onStepChange(stepIndex + 1);
	};

	return (
		<Screen
			title={`Step ${stepIndex + 1} of ${stepCount}`}
			onBack={stepIndex === 0 ? null : () => onStepChange(stepIndex - 1)}
			action={!isLastStep && <HeaderButton label='Skip' onPress={onFinish} />}
			footer={<Button label={isLastStep ? 'Finish' : 'Continue'} onPress={submitStep} />}>
			<Meter label='Setup progress' share={(stepIndex + 1) / stepCount} />
			<View className='flex-row items-center gap-3 pt-2'>
				<IconTile name={icon} />
				<Text role='heading' look='display' className='flex-1'>
					{heading}
				</Text>
			</View>
			<Text tone='soft'>{description}</Text>
			{children}
		</Screen>
	);
};
