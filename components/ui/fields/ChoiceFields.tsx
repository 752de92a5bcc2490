import type { ComponentProps, ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { Choices } from '../Choices';
import { Toggle } from '../Toggle';
import type { Bound } from './Field';

type BoundProps<Props, Typed extends FieldValues> = Omit<Props, 'value' | 'onChange'> & Bound<Typed>;

export const ChoicesField = <Typed extends FieldValues>({
	control,
	name,
	...props
}: BoundProps<ComponentProps<typeof Choices>, Typed>): ReactNode => {
	const { value, onChange } = useController({ control, name }).field;
	return <Choices {...props} value={value} onChange={onChange} />;
};

export const ToggleField = <Typed extends FieldValues>({
	control,
	name,
	...props
}: BoundProps<ComponentProps<typeof Toggle>, Typed>): ReactNode => {
	const { value, onChange } = useController({ control, name }).field;
	return <Toggle {...props} value={value} onChange={onChange} />;
};
