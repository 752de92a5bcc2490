import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useEffectEvent, useState } from 'react';
import { useForm, type FieldValues, type UseFormReturn } from 'react-hook-form';
import { z } from 'zod';
import { useSaveProfile } from '@/hooks/profile/useSaveProfile';
import type { BusinessProfile } from '@/types/profile';

export type ProfileForm<Field extends keyof BusinessProfile> = UseFormReturn<Record<Field, string>, unknown, unknown>;

/**
 * Creates a form over text fields of the business profile that saves each field as it changes.
 * While a field is invalid, its value from `defaultValues` is stored, so a partial entry never reaches a document.
 */
export const useProfileForm = <Field extends keyof BusinessProfile>(
	rules: { [Name in Field]: z.ZodType<BusinessProfile[Name], string> },
	defaultValues: Record<Field, string>,
): ProfileForm<Field> => {
	const saveProfile = useSaveProfile();
	const [initialValues] = useState(defaultValues);
	const form = useForm<FieldValues>({
		resolver: zodResolver(z.object<z.ZodRawShape>(rules)),
		defaultValues: initialValues,
		mode: 'onTouched',
	});

	const saveField = useEffectEvent((field: Field, text: string) => {
		const entered = rules[field].safeParse(text);
		const stored = entered.success ? entered : rules[field].safeParse(initialValues[field]);
		if (stored.success) void saveProfile({ [field]: stored.data });
	});

	useEffect(
		() =>
			form.subscribe({
				formState: { values: true },
				callback: ({ name, values }) => name && saveField(name as Field, values[name]),
			}),
		[form],
	);

	// react-hook-form cannot resolve field paths over a generic key, so the form is typed at this boundary.
	return form as unknown as ProfileForm<Field>;
};
