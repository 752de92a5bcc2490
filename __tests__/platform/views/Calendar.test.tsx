import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Calendar } from '@/platform/views/Calendar';
import { androidTest, iosTest } from '../fakes/os';

// The Android entry requires these TurboModules at import.
jest.mock('@react-native-community/datetimepicker/src/specs/NativeModuleDatePicker', () => ({}));
jest.mock('@react-native-community/datetimepicker/src/specs/NativeModuleTimePicker', () => ({}));
jest.mock('@react-native-community/datetimepicker/src/specs/NativeModuleMaterialDatePicker', () => ({}));
jest.mock('@react-native-community/datetimepicker/src/specs/NativeModuleMaterialTimePicker', () => ({}));

const calendar = (onPick) => (
	<Calendar label='Due date' value='2027-03-14' scheme='dark' accent='#5FCCFF' onPick={onPick} />
);

const SHOWN = new Date(2027, 2, 14, 12);
const ENDS_OF_APRIL_1 = [new Date(2027, 3, 1, 0, 0), new Date(2027, 3, 1, 23, 59)];

iosTest('the calendar stands in place, and gives the local day', () => {
	const onPick = jest.fn();
	render(calendar(onPick));
	const picker = screen.getByLabelText('Due date');
	expect(picker.props).toMatchObject({ date: SHOWN.getTime(), displayIOS: 'inline', themeVariant: 'dark' });
	for (const date of ENDS_OF_APRIL_1) fireEvent(picker, 'change', { nativeEvent: { timestamp: date.getTime() } });
	expect(onPick.mock.calls.flat()).toEqual(['2027-04-01', '2027-04-01']);
});

androidTest('the dialog opens once, answers the latest handler, and closes with its component', () => {
	const open = jest.spyOn(DateTimePickerAndroid, 'open').mockReturnValue();
	const dismiss = jest.spyOn(DateTimePickerAndroid, 'dismiss').mockResolvedValue(true);
	const onPick = jest.fn();
	render(calendar(() => {}));
	screen.rerender(calendar(onPick));
	expect(open).toHaveBeenCalledTimes(1);

	const [dialog] = open.mock.lastCall;
	expect(dialog.value).toEqual(SHOWN);
	for (const date of ENDS_OF_APRIL_1) dialog.onValueChange({}, date);
	dialog.onDismiss();
	expect(onPick.mock.calls.flat()).toEqual(['2027-04-01', '2027-04-01', null]);

	screen.unmount();
	expect(dismiss).toHaveBeenCalledWith('date');
});
