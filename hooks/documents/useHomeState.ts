import { useStore } from 'zustand';
import { homeStore, type HomeState } from '@/store/home';

export const setHomeState = (changes: Partial<HomeState>): void => homeStore.setState(changes);

export const useHomeState = <Name extends keyof HomeState>(name: Name): HomeState[Name] =>
	useStore(homeStore, (state) => state[name]);
