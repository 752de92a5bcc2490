import { cva } from 'class-variance-authority';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Tap } from './Tap';
import { Text } from './Text';

const group = cva('flex-row flex-wrap', {
	variants: { variant: { switcher: 'rounded-lg bg-field', chips: 'gap-x-1.5' } },
});

const target = cva('max-w-full', {
	variants: { variant: { switcher: 'grow rounded-lg p-1', chips: 'rounded-full py-1' } },
});

const face = cva('grow items-center justify-center', {
	variants: {
		variant: { switcher: 'rounded-md px-2', chips: 'rounded-full border px-3' },
		isSelected: { true: 'border-ink bg-ink', false: 'border-outline' },
	},
});

interface ChoicesProps<Value extends string> {
	label: string;
	/** Each value's label, in the order to show them. */
	options: Record<Value, string>;
	value: Value | null;
	onChange(value: Value): void;
	variant?: 'switcher' | 'chips';
	/** The choice changes what the screen shows, and is not an answer in a form. */
	tabs?: boolean;
}

interface ChoiceProps<Value extends string> extends Pick<
	ChoicesProps<Value>,
	'label' | 'onChange' | 'variant' | 'tabs'
> {
	value: Value;
	isSelected: boolean;
}

const Choice = <Value extends string>({
	label,
	value,
	isSelected,
	onChange,
	variant,
	tabs,
}: ChoiceProps<Value>): ReactNode => (
	<Tap
		{...(tabs ? { role: 'tab', 'aria-selected': isSelected } : { role: 'radio', 'aria-checked': isSelected })}
		className={target({ variant })}
		onPress={() => void onChange(value)}>
		<View className={face({ variant, isSelected })}>
			<Text look={variant === 'chips' ? 'label' : 'strong'} tone={isSelected ? 'page' : 'soft'}>
				{label}
			</Text>
		</View>
	</Tap>
);

/** One of a few: the two- or three-way switcher, or a row of chips. */
export const Choices = <Value extends string>({
	label,
	options,
	value,
	onChange,
	variant = 'switcher',
	tabs,
}: ChoicesProps<Value>): ReactNode => (
	<View role={tabs ? 'tablist' : 'radiogroup'} aria-label={label} className={group({ variant })}>
		{(Object.keys(options) as Value[]).map((option) => (
			<Choice
				key={option}
				label={options[option]}
				value={option}
				isSelected={option === value}
				{...{ onChange, variant, tabs }}
			/>
		))}
	</View>
);
