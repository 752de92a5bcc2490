export interface RecorderEvents {
	/** About ten times a second. `decibels` runs from -160 to 0, and is null where the phone gives no level. */
	onProgress(seconds: number, decibels: number | null): void;
	/**
	 * Once for each recording, whatever ended it: `stop`, the time limit, a call, leaving the app or the screen.
	 * `name` finds it in `Recordings`, and is null when nothing could be kept.
	 */
	onFinish(name: string | null): void;
}

export interface Recorder {
	/** Asks for the microphone the first time. */
	start(maxSeconds: number): Promise<'recording' | 'denied' | 'failed'>;
	stop(): Promise<void>;
}

/** A hook, since the native recorder lives as long as the component that uses it. */
export type UseRecorder = (events: RecorderEvents) => Recorder;

/** Recordings outlast a restart. They go by name, since an iOS update moves the app's folder. */
export interface Recordings {
	/** Takes over a file that the recorder has finished, and gives its name. */
	keep(uri: string): Promise<string>;
	/** The audio with its content type, or null when it is gone. */
	read(name: string): Promise<Blob | null>;
	discard(name: string): Promise<void>;
}
