/** The app's folder in the user's private iCloud. Every call but `isAvailable` rejects when it cannot be reached. */
export interface CloudFolder {
	/** False when nobody is signed in to iCloud, or iCloud Drive is off for the app. */
	isAvailable(): Promise<boolean>;
	/** The files that this device has heard of, downloaded or not. There may be more. */
	list(): Promise<string[]>;
	/** Null for a file that is not on this device yet, whose download it then asks for. */
	read(name: string): Promise<string | null>;
	/** Ends once the file is on this device. The system uploads it later, and does not say when. */
	write(name: string, text: string): Promise<void>;
	remove(name: string): Promise<void>;
}
