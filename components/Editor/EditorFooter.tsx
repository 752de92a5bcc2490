import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Button, cn, DoubleTapGuard, Icon, Split, Text, Wrap, YIELDS } from '@/components/ui';
import { useToday } from '@/hooks/app/useToday';
import { useFormat } from '@/hooks/ui/useFormat';
import { useRequiredContext } from '@/hooks/ui/useRequiredContext';
import type { FullDocument } from '@/types/document';
import type { RefusalReason } from '@/types/refusal';
import { REFUSAL_MESSAGES } from '@/utils/documents/refusals';
import { getDisplayStatus, type DisplayStatus, type DocumentAction } from '@/utils/documents/status';
import { counted } from '@/utils/wording';
import { EditorContext } from './editorContext';
import { useEditorActions } from './useEditorActions';

/** The secondary and the primary footer action for each status. */
const FOOTER_RULES: Record<DisplayStatus, [DocumentAction, DocumentAction]> = {
	draft: ['send', 'export'],
	sent: ['accept', 'export'],
	accepted: ['export', 'convert'],
	declined: ['revert', 'export'],
	unpaid: ['pay', 'export'],
	overdue: ['pay', 'remind'],
	paid: ['unpay', 'export'],
	void: ['unvoid', 'export'],
};

const describeRefusal = ({ lines, flaggedCount }: FullDocument, refusal: RefusalReason): string => {
	if (refusal !== 'flagged') return REFUSAL_MESSAGES[refusal];
	const unpricedCount = lines.filter((line) => line.unitPriceCents === null).length;
	if (unpricedCount === 0) return `${counted(flaggedCount, 'line')} to confirm`;
	return unpricedCount === 1 ? '1 line needs a price' : `${unpricedCount} lines need a price`;
};

export const EditorFooter = (): ReactNode => {
	const editor = useRequiredContext(EditorContext);
	const { document } = editor;
	const { money } = useFormat();
	const today = useToday();
	const allActions = useEditorActions(editor);
	const rules = FOOTER_RULES[getDisplayStatus(document, today)];
	const actions = rules.flatMap((rule) => allActions.find((action) => action.rule === rule) ?? []);
	const refusal = actions.find((action) => action.refusal !== null)?.refusal;
	const showsBalance = document.status === 'unpaid' && document.payments.length > 0;

	return (
		<>
			<Split className='justify-end'>
				{refusal && (
					<View role='status' className={cn(YIELDS, 'flex-row items-center gap-1.5')}>
						<Icon name='alert-circle' size={16} tone='warning' />
						<Text look='label' tone='warning' className='flex-1'>
							{describeRefusal(document, refusal)}
						</Text>
					</View>
				)}
				<Text testID='editor-total' look='figure' className='shrink text-right'>
					<Text look='caption'>{showsBalance ? 'Balance due' : 'Total'} </Text>
					{money(showsBalance ? document.balanceCents : document.totalCents, document.currency)}
				</Text>
			</Split>
			<Wrap>
				{actions.map((action) => {
					const isPrimary = action === actions.at(-1);
					return (
						<Button
							key={action.label}
							label={action.label}
							icon={isPrimary ? action.icon : undefined}
							variant={isPrimary ? 'primary' : 'outline'}
							disabled={action.refusal !== null}
							className={cn('px-3', isPrimary ? 'grow-[3]' : 'grow')}
							onPress={action.onPress}
						/>
					);
				})}
				<DoubleTapGuard key={document.status} />
			</Wrap>
		</>
	);
};
