/** The app's folder in the user's private iCloud. */
export interface CloudFolder {
	isAvailable(): Promise<boolean>;
}
