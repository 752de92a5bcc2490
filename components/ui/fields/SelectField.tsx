import { Picker } from '@react-native-picker/picker';
import { useState, type ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { Platform, View } from 'react-native';
import { usePalette } from '@/hooks/ui/usePalette';
import { Icon } from '../Icon';
import { Tap } from '../Tap';
import { Text } from '../Text';
import type { Bound } from './Field';
import { fieldBox, Labelled, type LabelledProps } from './Labelled';

interface SelectFieldProps<Typed extends FieldValues> extends Bound<Typed>, LabelledProps {
	/** Each value's label. */
	options: Record<string, string>;
}

/** One of many, from the system's picker. iOS draws that as a tall wheel, so there it opens on a tap. */
export const SelectField = <Typed extends FieldValues>({
	control,
	name,
	options,
	...labelled
}: SelectFieldProps<Typed>): ReactNode => {
	const { field } = useController({ control, name });
	const [open, setOpen] = useState(false);
	const palette = usePalette();
	const wheel = Platform.OS === 'ios';
	const text = { color: palette.ink, fontFamily: 'Inter_400Regular', fontSize: 16 };

	const picker = (
		<Picker<string>
			aria-label={labelled.label}
			selectedValue={field.value}
			onValueChange={field.onChange}
			dropdownIconColor={palette.ink}
			itemStyle={text}
			style={
				!wheel && { ...text, flex: 1, minWidth: 0, minHeight: 48, borderWidth: 0, backgroundColor: palette.field }
			}>
			{Object.entries(options).map(([value, label]) => (
				<Picker.Item key={value} value={value} label={label} />
			))}
		</Picker>
	);

	return (
		<Labelled {...labelled}>
			{wheel ? (
				<Tap
					aria-label={`${labelled.label}: ${options[field.value]}`}
					aria-expanded={open}
					className={fieldBox()}
					onPress={() => setOpen(!open)}>
					<Text className='flex-1'>{options[field.value]}</Text>
					<Icon name='chevron-expand' />
				</Tap>
			) : (
				<View className={fieldBox()}>{picker}</View>
			)}
			{open && picker}
		</Labelled>
	);
};
