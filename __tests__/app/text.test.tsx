import { render, screen } from '@testing-library/react-native';
import { PixelRatio, Platform } from 'react-native';
import { Text } from '@/components/ui/Text';
import { loadNativeStyles } from '@/test/helpers/nativeStyles';

const ANDROID_13 = 33;

beforeEach(loadNativeStyles);
afterEach(() => jest.restoreAllMocks());

test('body text may double in size', () => {
	render(<Text>Labor</Text>);
	expect(screen.getByText('Labor')).toHaveProp('maxFontSizeMultiplier', 2);
});

test('a figure grows by at most half', () => {
	render(<Text look='figure'>$95.00</Text>);
	expect(screen.getByText('$95.00')).toHaveProp('maxFontSizeMultiplier', 1.5);
});

test('a figure has 42-point lines at 200% text', () => {
	jest.spyOn(PixelRatio, 'getFontScale').mockReturnValue(2);
	jest.spyOn(Platform, 'Version', 'get').mockReturnValue(ANDROID_13);
	// iOS multiplies the line height by the limited scale, and Android 13 by the full one.
	const nativeScale = Platform.OS === 'ios' ? 1.5 : 2;

	render(<Text look='figure'>$95.00</Text>);

	expect(screen.getByText('$95.00')).toHaveStyle({ lineHeight: 42 / nativeScale });
});
