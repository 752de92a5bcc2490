import { useStore } from 'zustand';
import { settingsStore, type DeviceSettings } from '@/store/settings';

export const useSetting = <Name extends keyof DeviceSettings>(
	name: Name,
): [DeviceSettings[Name], (value: DeviceSettings[Name]) => void] => [
	useStore(settingsStore, (settings) => settings[name]),
	(value) => void settingsStore.setState({ [name]: value }),
];
