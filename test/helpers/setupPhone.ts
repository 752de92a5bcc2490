import 'react-native-gesture-handler/jestSetup';

jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));

// Nothing is laid out under jest, so a list would draw no rows. FlashList's own jestSetup mocks the same file, but
// in 2.0.2 it also replaces FlashList with an export that does not exist.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
	const screen = () => ({ x: 0, y: 0, width: 390, height: 844 });
	return {
		...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
		measureParentSize: screen,
		measureFirstChildLayout: screen,
		measureItemLayout: () => ({ ...screen(), height: 72 }),
	};
});
