import type { Services } from '@/services';
import { createSignal } from './signal';

const used = createSignal();

export const onQuickAction: Services['onQuickAction'] = used.listen;

/** Acts as "New job" on the home screen icon. */
export const tapQuickAction: () => void = used.fire;
