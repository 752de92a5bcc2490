import { useRef, useState, type ReactNode } from 'react';
import type { TextInput } from 'react-native';
import { IconButton } from '../Button';
import { Icon } from '../Icon';
import { Input } from './Input';

interface SearchBoxProps {
	label: string;
	onChange(text: string): unknown;
	autoFocus?: boolean;
	className?: string;
}

/** Uncontrolled, so that a keystroke re-renders only the results. It starts empty. */
export const SearchBox = ({ label, onChange, autoFocus, className }: SearchBoxProps): ReactNode => {
	const input = useRef<TextInput>(null);
	const [hasText, setHasText] = useState(false);

	const handleChange = (text: string): void => {
		setHasText(text !== '');
		onChange(text);
	};

	const clearText = (): void => {
		input.current?.clear();
		handleChange('');
	};

	return (
		<Input
			{...{ label, autoFocus, className }}
			ref={input}
			hideLabel
			placeholder={label}
			autoCorrect={false}
			autoCapitalize='none'
			enterKeyHint='search'
			onChangeText={handleChange}
			before={<Icon name='search' tone='soft' />}
			after={hasText && <IconButton icon='close-circle' label='Clear search' className='-mr-3' onPress={clearText} />}
		/>
	);
};
