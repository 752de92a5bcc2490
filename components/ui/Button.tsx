import { cva, type VariantProps } from 'class-variance-authority';
import type { ReactNode } from 'react';
import { cn } from './cn';
import { Icon, type IconName } from './Icon';
import { Spinner } from './Spinner';
import { Tap, type TapProps } from './Tap';
import { Text, type Tone } from './Text';

const button = cva('min-h-13 max-w-full flex-row items-center justify-center gap-2 rounded-lg px-4 py-2', {
	variants: {
		variant: {
			primary: 'bg-fill active:bg-ink',
			outline: 'border border-link',
			danger: 'border border-outline',
			link: 'min-h-12 gap-1 px-2',
			off: 'bg-field',
		},
	},
});

type Variant = NonNullable<VariantProps<typeof button>['variant']>;

const TONES: Record<Variant, Tone> = {
	primary: 'on-fill',
	outline: 'link',
	danger: 'danger',
	link: 'link',
	off: 'soft',
};

export interface ButtonProps extends Omit<TapProps, 'children'> {
	label: string;
	icon?: IconName;
	variant?: Exclude<Variant, 'off'>;
	/** For work that something other than this button started. */
	busy?: boolean;
}

export const Button = ({
	label,
	icon,
	variant: wanted = 'primary',
	busy,
	className,
	...props
}: ButtonProps): ReactNode => {
	const variant = props.disabled ? 'off' : wanted;
	const tone = TONES[variant];
	return (
		<Tap className={cn(button({ variant }), className)} {...props}>
			{(working) => (
				<>
					{(busy ?? working) ? <Spinner tone={tone} /> : icon && <Icon name={icon} tone={tone} />}
					<Text look='strong' tone={tone} className='shrink text-center'>
						{label}
					</Text>
				</>
			)}
		</Tap>
	);
};

/** A text action in a screen's header bar. */
export const HeaderButton = ({ label, onPress }: Pick<ButtonProps, 'label' | 'onPress'>): ReactNode => (
	<Tap className='items-center justify-center rounded-lg px-2' onPress={onPress}>
		<Text look='bar-action' tone='link'>
			{label}
		</Text>
	</Tap>
);

interface IconButtonProps extends Omit<TapProps, 'children'> {
	label: string;
	icon: IconName;
}

export const IconButton = ({ label, icon, className, ...props }: IconButtonProps): ReactNode => (
	<Tap aria-label={label} className={cn('items-center justify-center rounded-full', className)} {...props}>
		<Icon name={icon} size={24} tone={props.disabled ? 'rule' : 'ink'} />
	</Tap>
);
