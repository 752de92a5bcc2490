import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { formatISO } from 'date-fns/formatISO';
import { type ComponentType, useEffect, useEffectEvent } from 'react';
import { Platform } from 'react-native';
import type { CalendarProps } from '@/services/views';
import type { CalendarDate } from '@/types/basics';

/** Noon, since daylight saving skips midnight in some places. */
const noonOf = (day: CalendarDate) => new Date(`${day}T12:00:00`);
const dayOf = (date: Date): CalendarDate => formatISO(date, { representation: 'date' });

const InlineCalendar = ({ label, value, scheme, accent, onPick }: CalendarProps) => (
	<DateTimePicker
		accessibilityLabel={label}
		mode='date'
		display='inline'
		value={noonOf(value)}
		themeVariant={scheme}
		accentColor={accent}
		onValueChange={(_, date) => onPick(dayOf(date))}
	/>
);

// The library's component would reopen the dialog, and lose the user's choice, at each render of the caller.
const CalendarDialog = ({ value, onPick }: CalendarProps) => {
	const pick = useEffectEvent(onPick);
	useEffect(() => {
		DateTimePickerAndroid.open({
			mode: 'date',
			value: noonOf(value),
			onValueChange: (_, date) => pick(dayOf(date)),
			onDismiss: () => pick(null),
			onError: () => pick(null),
		});
		return () => void DateTimePickerAndroid.dismiss('date');
	}, [value]);
	return null;
};

export const Calendar: ComponentType<CalendarProps> = Platform.OS === 'ios' ? InlineCalendar : CalendarDialog;
