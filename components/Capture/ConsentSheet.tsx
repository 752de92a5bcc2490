import type { ReactNode } from 'react';
import { Button, Point, Sheet, Wrap } from '@/components/ui';
import type { Pending } from '@/hooks/ui/useOpenPrompts';
import type { HealthResponse } from '@/types/api';

export const ConsentSheet = ({
	about: { textRecipient, audioRecipient },
	answer,
}: Pending<HealthResponse>): ReactNode => (
	<Sheet
		title='Before anything is sent'
		onClose={() => answer(false)}
		footer={
			<Wrap>
				<Button variant='outline' label='Not now' className='grow' onPress={() => answer(false)} />
				<Button label='Agree and send' className='grow-[3]' onPress={() => answer(true)} />
			</Wrap>
		}>
		<Point icon='document-text' title='Job text and prices'>
			A draft sends the job text, with names and contact details removed, and items from your price book. A reminder
			sends the invoice number, amount and due date. They go through Sayso’s server to {textRecipient}.
		</Point>
		{!!audioRecipient && (
			<Point icon='mic' title='Recordings'>
				A recording goes to {audioRecipient} to be turned into text. Names cannot be removed from a recording, so leave
				out what you would not want sent.
			</Point>
		)}
		<Point icon='lock-closed' title='Not used for training'>
			None of it is used to train AI, and Sayso’s server keeps none of it. You can change your mind in Settings.
		</Point>
	</Sheet>
);
