import type { ReactNode } from 'react';
import { Choices } from '@/components/ui';
import { useDevStore } from '@/dev/app/store';
import { useRuntime } from '@/hooks/app/useRuntime';
import { STAND_IN_SWITCHES, type StandInSwitch } from '@/test/msw/switches';

const BACKEND_OPTIONS = { real: 'Real backend', 'stand-in': 'Stand-in' };
const SWITCH_OPTIONS = Object.fromEntries(STAND_IN_SWITCHES.map(({ value, label }) => [value, label])) as Record<
	StandInSwitch,
	string
>;

export const BackendPanel = (): ReactNode => {
	const state = useDevStore();
	const { queries } = useRuntime();

	const selectBackend = (backend: keyof typeof BACKEND_OPTIONS): void => {
		useDevStore.setState({ backend });
		void queries.invalidateQueries({ queryKey: ['health'] });
	};

	return (
		<>
			<Choices label='Backend' options={BACKEND_OPTIONS} value={state.backend} onChange={selectBackend} />
			{state.backend === 'stand-in' && (
				<Choices
					variant='chips'
					label='Stand-in behavior'
					options={SWITCH_OPTIONS}
					value={state.standInSwitch}
					onChange={(standInSwitch) => useDevStore.setState({ standInSwitch })}
				/>
			)}
		</>
	);
};
