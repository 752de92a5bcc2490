import type { DictationProblem } from '@/hooks/capture/useDictation';
import type { CaptureFailure } from '@/hooks/capture/useDrafting';
import { LIMITS } from '@/types/limits';

/** What went wrong with an upload, in a few words. What the user chose, such as not to agree, has no entry. */
export const UPLOAD_PROBLEMS: Partial<Record<CaptureFailure | DictationProblem, string>> = {
	offline: 'Needs connection',
	unreachable: 'Needs connection',
	timeout: 'No answer came in time',
	unavailable: 'The service is not available right now',
	invalid: 'The answer could not be read',
	refused: 'The service is busy or turned this down',
	monthly_cap: 'This month’s limit is used up',
};

export const TEXT_PROBLEMS: Partial<Record<CaptureFailure, { title: string; message?: string }>> = {
	no_text: { title: 'Say or type the job first' },
	too_long: {
		title: `Shorten this to ${LIMITS.longTextChars} characters`,
		message: 'You can add the rest from the editor.',
	},
	no_lines: { title: 'No work was found', message: 'Name the tasks, parts or hours. No draft was used.' },
};

export const RECORDING_PROBLEMS: Partial<Record<DictationProblem, { title: string; message: string }>> = {
	denied: {
		title: 'The microphone is off for Sayso',
		message: 'Allow it in Settings to say the job. You can still type it.',
	},
	failed: {
		title: 'The recording did not work',
		message: 'Another app may be using the microphone. Try again, or type the job.',
	},
	silent: {
		title: 'Nothing was heard',
		message: 'The recording was silent, so it was not sent. Try again, closer to the phone.',
	},
	nothing_heard: { title: 'No words were made out', message: 'Try again closer to the phone, or type the job.' },
	recording_lost: { title: 'The recording is no longer on this phone', message: 'Record it again, or type the job.' },
};
