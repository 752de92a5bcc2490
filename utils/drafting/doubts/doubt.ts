import type { Mention } from '../job/mention';
import type { Pricing } from '../pricing';

/** Returns true when `pricing` may be a misreading of `mention`. */
export type Doubt = (mention: Mention, pricing: Pricing) => boolean;
