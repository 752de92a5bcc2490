import type { ReactNode } from 'react';
import { useFormState } from 'react-hook-form';
import { Button, goBack, Screen, Text } from '@/components/ui';
import { useLeaveGuard } from '@/hooks/ui/useLeaveGuard';
import type { BusinessProfile } from '@/types/profile';
import type { ProfileForm } from './useProfileForm';

interface ProfilePageProps<Field extends keyof BusinessProfile> {
	title: string;
	description: string;
	form: ProfileForm<Field>;
	children: ReactNode;
}

/** The screen around an autosaved profile form. Leaving with an invalid field asks for confirmation. */
export const ProfilePage = <Field extends keyof BusinessProfile>({
	title,
	description,
	form,
	children,
}: ProfilePageProps<Field>): ReactNode => {
	const { isDirty, isValid } = useFormState({ control: form.control });
	useLeaveGuard(isDirty && !isValid, 'A field has a mistake, so it has not been saved. The others have.');

	return (
		<Screen title={title} footer={<Button label='Done' onPress={form.handleSubmit(goBack)} />}>
			<Text tone='soft'>{description}</Text>
			{children}
		</Screen>
	);
};
