import type { ReactNode } from 'react';
import { WebView } from 'react-native-webview';
import type { PagePreviewProps } from '@/services/views';

export const PagePreview = ({ html, label }: PagePreviewProps): ReactNode => (
	<WebView
		accessibilityLabel={label}
		source={{ html }}
		javaScriptEnabled={false}
		// An address outside this list would be handed to the phone's browser before the check below could refuse it.
		originWhitelist={['*']}
		onShouldStartLoadWithRequest={({ url }) => url === 'about:blank'}
		setSupportMultipleWindows={false}
		allowsLinkPreview={false}
		dataDetectorTypes={['none']}
		// As it prints, whatever the phone's text size. Pinching zooms.
		textZoom={100}
	/>
);
