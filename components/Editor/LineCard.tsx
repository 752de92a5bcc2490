import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { Badge, Card, cn, Icon, LIST_ROW, Split, Tap, Text, YIELDS, type IconName } from '@/components/ui';
import { useFormat } from '@/hooks/ui/useFormat';
import type { LineItem } from '@/types/document';
import type { FlagReason } from '@/types/draft';
import { formatQuantity } from '@/utils/documents/labels';
import { isCreditLine } from '@/utils/documents/lines';
import { needsAttention } from '@/utils/documents/standing';
import { lineCents } from '@/utils/money';
import { FlagActions } from './FlagActions';
import type { EditorSectionProps } from './sheetTypes';

const FLAG_MESSAGES: Record<FlagReason, string> = {
	no_price: 'Not in your price book',
	unverified_price: 'The suggested price was not yours, so it was removed',
	unclear_price: 'The price can be read more than one way',
	unclear_item: 'More than one price book item fits',
	repeated_line: 'This line is here twice',
	untraced_quantity: 'This quantity was not in your words',
};

const describePriceSource = (line: LineItem): { icon: IconName; text: string } => {
	const { priceSource, sourceText, description } = line;
	if (priceSource === 'book') {
		return {
			icon: 'pricetag',
			text: sourceText && sourceText !== description ? `Price book: ${sourceText}` : 'Price book',
		};
	}
	if (priceSource === 'spoken') return { icon: 'mic', text: sourceText ? `“${sourceText}”` : 'Your words' };
	return { icon: 'pencil', text: isCreditLine(line) ? 'Credit' : 'Entered by you' };
};

interface LineCardProps extends Pick<EditorSectionProps, 'onOpenSheet'> {
	line: LineItem;
	currency: string;
	isEditable: boolean;
}

export const LineCard = memo(function LineCard({ line, currency, isEditable, onOpenSheet }: LineCardProps): ReactNode {
	const format = useFormat();
	const isFlagged = needsAttention(line);
	const source = describePriceSource(line);
	const quantity = formatQuantity(line, format.locale);

	return (
		<Card
			role='group'
			aria-label={line.description}
			className={cn(LIST_ROW, 'border-2 p-0', isFlagged ? 'border-warning' : 'border-card')}>
			<Tap
				disabled={!isEditable}
				className='gap-0.5 rounded-lg px-3 py-2.5'
				onPress={() => onOpenSheet({ name: 'editLine', line })}>
				<Split>
					<Text look='strong' numberOfLines={4} className={YIELDS}>
						{line.description}
					</Text>
					{line.unitPriceCents === null ? (
						<Badge variant='flag' label='Price needed' />
					) : (
						<Text look='strong'>{format.money(lineCents(line), currency)}</Text>
					)}
				</Split>
				<Split>
					<View className={cn(YIELDS, 'flex-row items-center gap-1.5')}>
						<Icon name={isFlagged ? 'alert-circle' : source.icon} size={13} tone={isFlagged ? 'warning' : 'soft'} />
						<Text look='caption' numberOfLines={4} className='flex-1'>
							{isFlagged ? FLAG_MESSAGES[line.flagReason ?? 'no_price'] : source.text}
						</Text>
					</View>
					<Text look='caption'>
						{line.unitPriceCents === null
							? `Qty ${quantity}`
							: `${quantity} × ${format.money(line.unitPriceCents, currency)}`}
					</Text>
				</Split>
			</Tap>
			{isFlagged && isEditable && <FlagActions key={line.id} line={line} currency={currency} />}
		</Card>
	);
});
