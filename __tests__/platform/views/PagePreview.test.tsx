import { render, screen } from '@testing-library/react-native';
import { PagePreview } from '@/platform/views/PagePreview';

jest.mock('react-native-webview', () => ({ WebView: 'WebView' }));

test('the preview shows the page, runs no script and follows no link', () => {
	render(<PagePreview html='<p>Invoice</p>' label='Preview' />);
	const { props } = screen.getByLabelText('Preview');
	expect(props).toMatchObject({ source: { html: '<p>Invoice</p>' }, javaScriptEnabled: false, originWhitelist: ['*'] });
	const allowed = ['about:blank', 'https://pay.example.com', 'tel:5550100'].filter((url) =>
		props.onShouldStartLoadWithRequest({ url }),
	);
	expect(allowed).toEqual(['about:blank']);
});
