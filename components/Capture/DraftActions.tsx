import type { ReactNode } from 'react';
import { Button, Notice, Text, Wrap, type ButtonProps } from '@/components/ui';
import type { Drafting, DraftWay } from '@/hooks/capture/useDrafting';
import { usePlan } from '@/hooks/plan/usePlan';
import { useKeyboardShown } from '@/hooks/ui/useKeyboardShown';
import { TEXT_PROBLEMS, UPLOAD_PROBLEMS } from './problems';

/** Unmounted while drafting, so that counting the draft does not redraw the screen that is about to close. */
const DraftsLeft = (): string => usePlan().draftsText;

interface DraftActionsProps {
	drafting: Drafting;
	hasText: boolean;
	/** Offers an empty editor. */
	manual: boolean;
	onDraft(way: DraftWay): Promise<void>;
}

export const DraftActions = ({
	drafting: { working, slow, failure },
	hasText,
	manual,
	onDraft,
}: DraftActionsProps): ReactNode => {
	const typing = useKeyboardShown();
	const problem = failure && UPLOAD_PROBLEMS[failure];
	const isResolved = failure === 'no_text' && hasText;
	const textProblem = failure && !isResolved && TEXT_PROBLEMS[failure];
	const progressText = slow ? 'This is taking longer than usual.' : 'Matching the job to your prices.';
	const way = (name: DraftWay): Pick<ButtonProps, 'onPress' | 'className'> => ({
		onPress: () => onDraft(name),
		className: 'grow px-3',
	});

	return (
		<>
			{textProblem && <Notice tone='danger' {...textProblem} />}
			{!!problem && <Notice tone='danger' title={problem} message='Your text is kept, and no draft was used.' />}
			<Text role='status' look='caption' className='text-center'>
				{working === 'ai' ? progressText : <DraftsLeft />}
			</Text>
			<Button
				icon='sparkles'
				label={working === 'ai' ? 'Drafting…' : problem ? 'Retry Draft with AI' : 'Draft with AI'}
				{...way('ai')}
			/>
			{(slow || !!problem || (manual && !typing)) && (
				<Wrap>
					{(slow || !!problem) && <Button variant='outline' label='Draft from price book' {...way('book')} />}
					{manual && <Button variant='outline' label='Create manually' {...way('manual')} />}
				</Wrap>
			)}
		</>
	);
};
