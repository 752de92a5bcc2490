import type { ReactNode } from 'react';
import { IconButton } from '../Button';
import { Icon } from '../Icon';
import { Input } from './Input';

interface SearchBoxProps {
	label: string;
	value: string;
	onChange(text: string): void;
	autoFocus?: boolean;
}

export const SearchBox = ({ label, value, onChange, autoFocus }: SearchBoxProps): ReactNode => (
	<Input
		{...{ label, value, autoFocus }}
		hideLabel
		placeholder={label}
		autoCorrect={false}
		autoCapitalize='none'
		enterKeyHint='search'
		onChangeText={onChange}
		before={<Icon name='search' tone='soft' />}
		after={
			value !== '' && (
				<IconButton icon='close-circle' label='Clear search' className='-mr-3' onPress={() => onChange('')} />
			)
		}
	/>
);
