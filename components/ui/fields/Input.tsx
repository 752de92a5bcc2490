import { use, useState, type ReactNode, type Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';
import { SchemeContext } from '@/context/scheme';
import { usePalette } from '@/hooks/ui/usePalette';
import { cn } from '../cn';
import { fieldBox, Labelled, type LabelledProps } from './Labelled';

export interface InputProps extends TextInputProps, LabelledProps {
	before?: ReactNode;
	after?: ReactNode;
	/** A multiline box for a whole message, not a few lines. */
	tall?: boolean;
	ref?: Ref<TextInput>;
}

export const Input = ({
	label,
	hideLabel,
	hint,
	error,
	className,
	before,
	after,
	tall,
	onBlur,
	...props
}: InputProps): ReactNode => {
	const [focused, setFocused] = useState(false);
	const palette = usePalette();
	const ring = { boxShadow: `0 0 0 1px ${focused ? palette[error ? 'danger' : 'link'] : 'transparent'}` };

	return (
		<Labelled {...{ label, hideLabel, hint, error, className }}>
			<View style={ring} className={fieldBox({ state: (error && 'wrong') || (focused ? 'focused' : 'idle') })}>
				{before}
				<TextInput
					aria-label={label}
					aria-invalid={!!error}
					placeholderTextColor={palette.soft}
					keyboardAppearance={use(SchemeContext)}
					maxFontSizeMultiplier={2}
					textAlignVertical={props.multiline ? 'top' : 'center'}
					className={cn(
						'min-h-12 w-0 grow px-0 py-3 font-body text-[1rem] text-ink',
						props.multiline && (tall ? 'max-h-[22rem] min-h-[10.5rem]' : 'max-h-[12rem] min-h-[6rem]'),
					)}
					onFocus={() => setFocused(true)}
					onBlur={(event) => {
						setFocused(false);
						onBlur?.(event);
					}}
					{...props}
				/>
				{after}
			</View>
		</Labelled>
	);
};
