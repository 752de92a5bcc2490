import type { ReactNode } from 'react';
import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import { formatWithMask, type Mask } from 'react-native-mask-input';
import { Input, type InputProps } from './Input';

/** Which value of which form a field holds. */
export interface Bound<Typed extends FieldValues> {
	control: Control<Typed, unknown, unknown>;
	name: FieldPath<Typed>;
}

export interface FieldProps<Typed extends FieldValues> extends InputProps, Bound<Typed> {
	mask?: Mask;
	/** Rewrites the text as the user leaves the field, to show how it was read. */
	tidy?(text: string): string;
}

/** A text field of a form. */
export const Field = <Typed extends FieldValues>({
	control,
	name,
	mask,
	tidy,
	...props
}: FieldProps<Typed>): ReactNode => {
	const {
		field: { ref, value, onChange, onBlur },
		fieldState,
	} = useController({ control, name });
	return (
		<Input
			{...props}
			ref={ref}
			value={value}
			error={fieldState.error?.message}
			onChangeText={(text) => onChange(formatWithMask({ text, mask }).masked)}
			onBlur={() => {
				if (tidy) onChange(tidy(value));
				onBlur();
			}}
		/>
	);
};
