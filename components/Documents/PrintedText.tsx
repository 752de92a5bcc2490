import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '@/components/ui';
import type { FullDocument } from '@/types/document';
import type { DocumentProps } from './WithDocument';

const FIELDS = [
	{ name: 'jobAddress', label: 'Job address' },
	{ name: 'notes', label: 'Notes' },
	{ name: 'terms', label: 'Terms' },
] as const;

export const hasPrintedText = (document: FullDocument): boolean => FIELDS.some(({ name }) => document[name] !== '');

interface PrintedTextProps extends DocumentProps {
	/** Truncates each field. By default the whole text is shown. */
	maxLines?: number;
}

/** The non-empty free-text fields that appear on the document's PDF. */
export const PrintedText = ({ document, maxLines }: PrintedTextProps): ReactNode =>
	FIELDS.filter(({ name }) => document[name] !== '').map(({ name, label }) => (
		<View key={name}>
			<Text look='caption'>{label}</Text>
			<Text numberOfLines={maxLines}>{document[name]}</Text>
		</View>
	));
