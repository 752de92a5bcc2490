import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { Field, FormSheet, NumberField, Text, Wrap } from '@/components/ui';
import { useLastNumber, type LastNumber } from '@/hooks/profile/useLastNumber';
import type { Numbering } from '@/hooks/profile/useNumbering';
import { useSaveProfile } from '@/hooks/profile/useSaveProfile';
import { useFormat } from '@/hooks/ui/useFormat';
import { TYPE_LABELS } from '@/utils/documents/labels';
import { NUMBERING } from '@/utils/documents/numbering';
import { required, textRule, wholeRule } from '@/utils/fieldRules';
import type { DecimalSeparator } from '@/utils/money';

const MAX_PREFIX_LENGTH = 20;
const MAX_NEXT_NUMBER = 999_999_999;
const DOCUMENT_TYPES = ['estimate', 'invoice'] as const;

const createNumberingSchema = (separator: DecimalSeparator, getLastNumber: LastNumber) => {
	const prefixRule = textRule(MAX_PREFIX_LENGTH);
	const nextNumberRule = required(wholeRule(separator, 1, MAX_NEXT_NUMBER), 'Enter a number.');
	return z
		.object({
			numberPrefixEst: prefixRule,
			numberPrefixInv: prefixRule,
			nextEst: nextNumberRule,
			nextInv: nextNumberRule,
		})
		.superRefine(async (values, context) => {
			for (const type of DOCUMENT_TYPES) {
				const { prefix, next } = NUMBERING[type];
				const lastNumber = await getLastNumber(type, values[prefix]);
				if (values[next] > lastNumber) continue;
				context.addIssue({
					code: 'custom',
					path: [next],
					message: `Numbers up to ${lastNumber} are used. Enter a higher one.`,
				});
			}
		});
};

interface NumberingSheetProps {
	numbering: Numbering;
	onClose(): void;
}

export const NumberingSheet = ({ numbering, onClose }: NumberingSheetProps): ReactNode => {
	const { numberPrefixEst, numberPrefixInv, nextEst, nextInv } = numbering;
	const saveProfile = useSaveProfile();
	const form = useForm({
		resolver: zodResolver(createNumberingSchema(useFormat().separator, useLastNumber())),
		defaultValues: { numberPrefixEst, numberPrefixInv, nextEst: String(nextEst), nextInv: String(nextInv) },
	});

	return (
		<FormSheet form={form} title='Numbering' onSave={saveProfile} onClose={onClose}>
			{DOCUMENT_TYPES.map((type) => (
				<Wrap key={type}>
					<Field
						control={form.control}
						name={NUMBERING[type].prefix}
						label={`${TYPE_LABELS[type]} prefix`}
						autoCapitalize='characters'
						autoCorrect={false}
						className='grow basis-[8rem]'
					/>
					<NumberField
						control={form.control}
						name={NUMBERING[type].next}
						label={`Next ${type}`}
						inputMode='numeric'
						className='grow basis-[8rem]'
					/>
				</Wrap>
			))}
			<Text look='caption'>A number is never used twice, even after its document is deleted.</Text>
		</FormSheet>
	);
};
