import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { SHADOWS } from '@/context/tokens';
import type { Pending, Question } from '@/hooks/ui/useOpenPrompts';
import { Button } from './Button';
import { FOCUSABLE_SCROLL_VIEW, KeyboardFrame } from './KeyboardFrame';
import { Overlay } from './Overlay';
import { Panel } from './Panel';
import { Wrap } from './Split';
import { Text } from './Text';

export const Dialog = ({ about: { title, message, yes, no, destructive }, answer }: Pending<Question>): ReactNode => (
	<Overlay onClose={() => answer(false)}>
		<KeyboardFrame className='items-center justify-center px-5 py-14'>
			<Panel
				role='alertdialog'
				label={title}
				onAccessibilityEscape={() => answer(false)}
				style={SHADOWS.floating}
				className='w-full max-w-dialog shrink gap-4 rounded-2xl bg-page p-5'>
				<ScrollView {...FOCUSABLE_SCROLL_VIEW} className='grow-0' contentContainerClassName='gap-2'>
					<Text role='heading' look='title'>
						{title}
					</Text>
					<Text>{message}</Text>
				</ScrollView>
				<Wrap>
					<Button
						variant='outline'
						label={no ?? (yes ? 'Cancel' : 'OK')}
						className='grow'
						onPress={() => answer(false)}
					/>
					{!!yes && (
						<Button
							variant={destructive ? 'danger' : 'primary'}
							label={yes}
							className='grow'
							onPress={() => answer(true)}
						/>
					)}
				</Wrap>
			</Panel>
		</KeyboardFrame>
	</Overlay>
);
