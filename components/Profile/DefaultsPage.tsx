import type { ReactNode } from 'react';
import { Card, NumberField, Section, Toggle } from '@/components/ui';
import { useProfile } from '@/hooks/profile/useProfile';
import { useSetKindTaxable } from '@/hooks/profile/useSetKindTaxable';
import { LINE_KINDS } from '@/types/lineKind';
import { KIND_HEADINGS } from '@/utils/documents/labels';
import { DefaultsFields, useDefaultsForm } from './DefaultsFields';
import { ProfilePage } from './ProfilePage';

export const DefaultsPage = (): ReactNode => {
	const form = useDefaultsForm();
	const { taxableKinds } = useProfile();
	const setKindTaxable = useSetKindTaxable();

	return (
		<ProfilePage
			title='Defaults'
			description='New documents start with these. Existing ones keep their own. A new currency does not convert your price book.'
			form={form}>
			<DefaultsFields form={form} />
			<NumberField
				control={form.control}
				name='validDays'
				label='Estimates are valid for'
				unit='days'
				inputMode='numeric'
				hint='Leave it empty for no end date.'
			/>
			<Section title='Taxable by default'>
				<Card className='py-1'>
					{LINE_KINDS.map((kind) => (
						<Toggle
							key={kind}
							label={KIND_HEADINGS[kind]}
							value={taxableKinds[kind]}
							onChange={(isTaxable) => setKindTaxable(kind, isTaxable)}
						/>
					))}
				</Card>
			</Section>
		</ProfilePage>
	);
};
