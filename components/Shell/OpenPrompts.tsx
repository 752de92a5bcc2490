import type { ReactNode } from 'react';
import { ConsentSheet } from '@/components/Capture/ConsentSheet';
import { Paywall } from '@/components/Paywall/Paywall';
import { Dialog, Toast } from '@/components/ui';
import { useOpenPrompts } from '@/hooks/ui/useOpenPrompts';

/** These open over any screen, which keeps its place and carries on with the answer. */
export const OpenPrompts = (): ReactNode => {
	const { paywall, consent, question, toast } = useOpenPrompts();
	return (
		<>
			{paywall && <Paywall {...paywall} />}
			{consent && <ConsentSheet {...consent} />}
			{question && <Dialog key={question.about.title} {...question} />}
			{toast && <Toast message={toast} />}
		</>
	);
};
