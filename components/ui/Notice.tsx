import { cva } from 'class-variance-authority';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useAnnouncement } from '@/hooks/ui/useAnnouncement';
import { Button, type ButtonProps } from './Button';
import { Icon, type IconName } from './Icon';
import { Wrap } from './Split';
import { Text } from './Text';

const notice = cva('flex-row gap-2.5 rounded-xl border px-3.5 py-2.5', {
	variants: {
		tone: { link: 'border-outline', warning: 'border-warning', danger: 'border-danger', success: 'border-success' },
	},
});

const ICONS = {
	link: 'information-circle',
	warning: 'alert-circle',
	danger: 'alert-circle',
	success: 'checkmark-circle',
} satisfies Record<string, IconName>;

interface NoticeProps {
	title: string;
	message?: string;
	tone?: keyof typeof ICONS;
	icon?: IconName;
	actions?: (ButtonProps | false)[];
}

/** Something that the user should know, with what they can do about it. */
export const Notice = ({ title, message, tone = 'link', icon = ICONS[tone], actions = [] }: NoticeProps): ReactNode => {
	useAnnouncement(tone === 'danger' || tone === 'warning' ? title : undefined);
	return (
		<View role={tone === 'danger' ? 'alert' : 'status'} className={notice({ tone })}>
			<Icon name={icon} tone={tone} />
			<View className='flex-1'>
				<Text look='strong'>{title}</Text>
				{!!message && <Text look='caption'>{message}</Text>}
				{actions.some(Boolean) && (
					<Wrap className='-mb-2 -ml-2 gap-y-0'>
						{actions.map((action) => action && <Button key={action.label} variant='link' {...action} />)}
					</Wrap>
				)}
			</View>
		</View>
	);
};
