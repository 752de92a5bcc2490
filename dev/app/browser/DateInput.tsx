import { type KeyboardEvent, type ReactNode, useRef } from 'react';
import type { CalendarProps } from '@/services/views';

/** A date from the browser's calendar counts at once. A typed one passes through other dates, so it waits for Enter or a move away. */
export const DateInput = ({ label, value, scheme, accent, onPick }: CalendarProps): ReactNode => {
	const typing = useRef(false);

	const pick = (input: HTMLInputElement) => {
		typing.current = false;
		onPick(input.validity.valid ? input.value : null);
	};

	const onKeyDown = ({ key, currentTarget }: KeyboardEvent<HTMLInputElement>) => {
		typing.current = key !== 'Escape';
		if (key === 'Escape') onPick(null);
		if (key === 'Enter') pick(currentTarget);
	};

	return (
		<input
			type='date'
			aria-label={label}
			defaultValue={value}
			min='1900-01-01'
			max='9999-12-31'
			required
			autoFocus
			onKeyDown={onKeyDown}
			onPointerDown={() => (typing.current = false)}
			onChange={({ currentTarget }) => !typing.current && pick(currentTarget)}
			onBlur={({ currentTarget }) => typing.current && pick(currentTarget)}
			style={{
				minHeight: 48,
				padding: '0 12px',
				border: `1px solid ${accent}`,
				borderRadius: 8,
				font: '16px system-ui',
				colorScheme: scheme,
			}}
		/>
	);
};
