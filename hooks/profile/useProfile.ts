import { useSuspenseQuery } from '@tanstack/react-query';
import { useRuntime } from '@/hooks/app/useRuntime';
import { profileQuery } from '@/operations/queries';
import type { ProfileSettings } from '@/types/profile';

/** It is read as the app starts and stays in the cache, so no screen waits for it. */
export const useProfile = (): ProfileSettings => useSuspenseQuery(profileQuery(useRuntime().db)).data;
