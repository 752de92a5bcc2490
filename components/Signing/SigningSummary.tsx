import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { PrintedText } from '@/components/Documents/PrintedText';
import type { DocumentProps } from '@/components/Documents/WithDocument';
import { AmountRow, Button, Card, Split, Text } from '@/components/ui';
import { useFormat } from '@/hooks/ui/useFormat';
import { discountLabel, taxLabel } from '@/utils/documents/labels';
import { depositAskedCents } from '@/utils/documents/standing';
import { lineCents } from '@/utils/money';
import { counted } from '@/utils/wording';

/** The content that the customer accepts by signing. */
export const SigningSummary = ({ document }: DocumentProps): ReactNode => {
	const { money, locale } = useFormat();
	const [showsLines, setShowsLines] = useState(false);
	const formatMoney = (cents: number): string => money(cents, document.currency);
	const depositCents = depositAskedCents(document);

	return (
		<Card className='gap-2'>
			<Split>
				<View className='max-w-full'>
					<Text look='caption'>Total</Text>
					<Text look='display'>{formatMoney(document.totalCents)}</Text>
				</View>
				<Button
					variant='link'
					label={showsLines ? 'Hide lines' : `See ${counted(document.lines.length, 'line')}`}
					aria-expanded={showsLines}
					className='-mx-2'
					onPress={() => setShowsLines(!showsLines)}
				/>
			</Split>
			{showsLines && (
				<View>
					{document.lines.map((line) => (
						<AmountRow key={line.id} label={line.description} value={formatMoney(lineCents(line))} />
					))}
					{document.discountCents > 0 && (
						<AmountRow label={discountLabel(document, locale)} value={formatMoney(-document.discountCents)} />
					)}
					{document.taxCents > 0 && (
						<AmountRow label={taxLabel(document, locale)} value={formatMoney(document.taxCents)} />
					)}
				</View>
			)}
			{depositCents > 0 && <Text look='strong'>Deposit requested: {formatMoney(depositCents)}</Text>}
			<PrintedText document={document} />
		</Card>
	);
};
