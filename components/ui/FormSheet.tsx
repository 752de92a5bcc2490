import type { ReactNode } from 'react';
import { useFormState, type FieldValues, type UseFormReturn } from 'react-hook-form';
import { usePrompts } from '@/hooks/ui/usePrompts';
import { Button } from './Button';
import { Sheet, type SheetProps } from './Sheet';
import { Wrap } from './Split';

interface FormSheetProps<Typed extends FieldValues, Values> extends Omit<SheetProps, 'footer'> {
	form: UseFormReturn<Typed, unknown, Values>;
	/** The sheet closes when this or `remove` gives true, and otherwise keeps what was typed. */
	onSave(values: Values): Promise<boolean> | boolean;
	saveLabel?: string;
	remove?: { label: string; run(): Promise<boolean> } | false | null;
}

export const FormSheet = <Typed extends FieldValues, Values>({
	form,
	onSave,
	saveLabel = 'Save',
	remove,
	onClose,
	...sheet
}: FormSheetProps<Typed, Values>): ReactNode => {
	const { askToDiscard } = usePrompts();
	const { isDirty } = useFormState({ control: form.control });
	const closeIf = async (done: Promise<boolean> | boolean): Promise<void> => {
		if (await done) onClose();
	};

	return (
		<Sheet
			{...sheet}
			onClose={() => closeIf(!isDirty || askToDiscard())}
			footer={
				<Wrap>
					{remove && (
						<Button variant='danger' label={remove.label} className='grow' onPress={() => closeIf(remove.run())} />
					)}
					<Button
						label={saveLabel}
						className='grow-[8]'
						onPress={form.handleSubmit((values) => closeIf(onSave(values)))}
					/>
				</Wrap>
			}
		/>
	);
};
