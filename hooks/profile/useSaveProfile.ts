import { saveProfile } from '@/db/profile';
import { useChange, type Saving } from '@/hooks/app/useChange';

export const useSaveProfile = (): Saving<typeof saveProfile> => useChange(saveProfile);
