import type { ReactNode } from 'react';
import { BusinessFields, useBusinessForm } from './BusinessFields';
import { ProfilePage } from './ProfilePage';

export const BusinessPage = (): ReactNode => {
	const form = useBusinessForm();
	return (
		<ProfilePage title='Business profile' description='These details head every estimate and invoice.' form={form}>
			<BusinessFields form={form} />
		</ProfilePage>
	);
};
