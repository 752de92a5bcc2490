import { zodResolver } from '@hookform/resolvers/zod';
import { Stack } from 'expo-router';
import { useRef, type ReactNode } from 'react';
import { Controller, useForm } from 'react-hook-form';
import type { ScrollView } from 'react-native';
import { z } from 'zod';
import type { DocumentProps } from '@/components/Documents/WithDocument';
import { Button, Field, goBack, Screen, Text } from '@/components/ui';
import { useDocumentChanges } from '@/hooks/documents/useDocumentChanges';
import { LIMITS } from '@/types/limits';
import { fingerprintOf } from '@/utils/documents/fingerprint';
import { textRule } from '@/utils/fieldRules';
import { SignaturePad } from './SignaturePad';
import { SigningSummary } from './SigningSummary';

const signingSchema = z.object({
	name: textRule(LIMITS.nameChars).min(1, 'Enter your name.'),
	// A path without a line segment is a stray tap, not a signature.
	path: z.string().includes('L', { error: 'Sign in the box with your finger.' }),
});

export const Signing = ({ document }: DocumentProps): ReactNode => {
	const { sign } = useDocumentChanges(document.id);
	const form = useForm({
		resolver: zodResolver(signingSchema),
		defaultValues: { name: document.customerSnapshot?.name ?? '', path: '' },
	});

	// As the pad's key, it clears the strokes when another device changes the estimate.
	const fingerprint = fingerprintOf(document, document.lines);
	const scrollView = useRef<ScrollView>(null);

	const saveSignature = async (signature: z.infer<typeof signingSchema>): Promise<void> => {
		if (await sign({ ...signature, fingerprint })) goBack();
	};
	const scrollToPad = (): void => scrollView.current?.scrollToEnd({ animated: false });
	const submitSignature = (): Promise<void> => form.handleSubmit(saveSignature, scrollToPad)();

	return (
		<Screen
			title={document.number}
			scrollRef={scrollView}
			footer={<Button icon='checkmark' label='Accept and sign' onPress={submitSignature} />}>
			{/* On iOS a stroke to the right would otherwise trigger the swipe-back gesture. */}
			<Stack.Screen options={{ gestureEnabled: false }} />
			<SigningSummary document={document} />
			<Field control={form.control} name='name' label='Your name' autoCapitalize='words' autoCorrect={false} />
			<Controller
				control={form.control}
				name='path'
				render={({ field, fieldState }) => (
					<SignaturePad key={fingerprint} error={fieldState.error?.message} onChange={field.onChange} />
				)}
			/>
			<Text look='caption'>By signing, you accept this estimate and its terms.</Text>
		</Screen>
	);
};
