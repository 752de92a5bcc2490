import { useLive } from '@/hooks/app/useLive';
import { createNumberingQuery } from '@/operations/queries';
import type { BusinessProfile } from '@/types/profile';

export type Numbering = Pick<BusinessProfile, 'numberPrefixEst' | 'numberPrefixInv' | 'nextEst' | 'nextInv'>;

export const useNumbering = (): Numbering | undefined => useLive(createNumberingQuery);
