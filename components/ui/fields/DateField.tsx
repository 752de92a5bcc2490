import { use, useState, type ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { Keyboard, Platform, View } from 'react-native';
import { SchemeContext } from '@/context/scheme';
import { useServices } from '@/hooks/app/useServices';
import { useToday } from '@/hooks/app/useToday';
import { usePalette } from '@/hooks/ui/usePalette';
import type { CalendarDate } from '@/types/basics';
import { longDate } from '@/utils/dates';
import { IconButton } from '../Button';
import { cn } from '../cn';
import { Icon } from '../Icon';
import { Tap } from '../Tap';
import { Text } from '../Text';
import type { Bound } from './Field';
import { fieldBox, Labelled } from './Labelled';

interface DateFieldProps<Typed extends FieldValues> extends Bound<Typed> {
	label: string;
	/** It may be left without a date. */
	optional?: boolean;
	onClear?(): void;
	onDateChange?(date: CalendarDate, previousDate: CalendarDate): void;
}

export const DateField = <Typed extends FieldValues>({
	label,
	optional,
	onClear,
	onDateChange,
	...bound
}: DateFieldProps<Typed>): ReactNode => {
	const { field, fieldState } = useController(bound);
	const { Calendar } = useServices().views;
	const [open, setOpen] = useState(false);
	const today = useToday();
	const look = { scheme: use(SchemeContext), accent: usePalette().link };
	const shown = field.value ? longDate(field.value) : 'None';

	const handlePick = (date: CalendarDate | null): void => {
		// The inline iOS calendar also reports each turn of its month and year wheels, so it stays open.
		if (Platform.OS !== 'ios') setOpen(false);
		if (!date) return;
		onDateChange?.(date, field.value ?? date);
		field.onChange(date);
	};

	const clearDate = (): void => {
		onClear?.();
		field.onChange(null);
	};

	return (
		<Labelled label={label} error={fieldState.error?.message}>
			<View className='flex-row'>
				<Tap
					aria-label={`${label}: ${shown}`}
					aria-expanded={open}
					className={cn(fieldBox({ state: open ? 'focused' : 'idle' }), 'flex-1')}
					onPress={() => {
						Keyboard.dismiss();
						setOpen(!open);
					}}>
					<Text className='flex-1'>{shown}</Text>
					<Icon name='calendar-outline' />
				</Tap>
				{optional && !!field.value && <IconButton icon='close-circle' label={`Clear ${label}`} onPress={clearDate} />}
			</View>
			{open && <Calendar {...look} label={label} value={field.value ?? today} onPick={handlePick} />}
		</Labelled>
	);
};
