import { setKindTaxable } from '@/db/profile';
import { useChange, type Saving } from '@/hooks/app/useChange';

export const useSetKindTaxable = (): Saving<typeof setKindTaxable> => useChange(setKindTaxable);
