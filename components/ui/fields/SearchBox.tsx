import type { ReactNode } from 'react';
import { IconButton } from '../Button';
import { Icon } from '../Icon';
import { Input } from './Input';

interface SearchBoxProps {
	label: string;
	value: string;
	onChange(text: string): void;
	autoFocus?: boolean;
	className?: string;
}

export const SearchBox = ({ label, value, onChange, autoFocus, className }: SearchBoxProps): ReactNode => {
	const clearButton = (
		<IconButton icon='close-circle' label='Clear search' className='-mr-3' onPress={() => onChange('')} />
	);
	return (
		<Input
			{...{ label, value, autoFocus, className }}
			hideLabel
			placeholder={label}
			autoCorrect={false}
			autoCapitalize='none'
			enterKeyHint='search'
			onChangeText={onChange}
			before={<Icon name='search' tone='soft' />}
			after={value !== '' && clearButton}
		/>
	);
};
