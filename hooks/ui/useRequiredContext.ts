import { use, type Context } from 'react';

export const useRequiredContext = <Value>(context: Context<Value | null>): Value => {
	const value = use(context);
	if (value === null) throw new Error('The component is rendered outside the provider of a context that it requires.');
	return value;
};
