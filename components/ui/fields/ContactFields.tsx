import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useServices } from '@/hooks/app/useServices';
import { Field, type Bound } from './Field';
import { northAmericanPhoneMask } from './masks';

export const PhoneField = <Typed extends FieldValues>(props: Bound<Typed>): ReactNode => {
	const { country } = useServices().device.region;
	const mask = country === 'US' || country === 'CA' ? northAmericanPhoneMask : undefined;
	return <Field label='Phone' inputMode='tel' mask={mask} {...props} />;
};

export const EmailField = <Typed extends FieldValues>(props: Bound<Typed>): ReactNode => (
	<Field label='Email' inputMode='email' autoCapitalize='none' autoCorrect={false} {...props} />
);
