import { Directory, File, Paths } from 'expo-file-system';

/** What a file system, a mail program or Android's reader of `file:` addresses refuses in a name. */
const UNSAFE_IN_NAMES = /[\s\p{Cc}\\/:*?"<>|#%[\]{}^`]+/gu;

/** At up to four bytes each, this many stay under the 255 bytes that a name may have. */
const NAME_CHARACTERS = 60;

/** Looked up at each use, since the system may have cleared it. */
export const folder = (root: 'cache' | 'document', name: string): Directory => {
	const directory = new Directory(Paths[root], name);
	directory.create({ idempotent: true, intermediates: true });
	return directory;
};

/** Where a file waits to be shared, under the name that its recipient sees. */
export const outboxFile = (name: string): File => {
	const extension = /\.\w+$/.exec(name)?.[0] ?? '';
	const words = name.slice(0, name.length - extension.length).replace(UNSAFE_IN_NAMES, ' ');
	const stem = [...words.replace(/^[ .]+/, '')].slice(0, NAME_CHARACTERS).join('').trim();
	return new File(folder('cache', 'outbox'), (stem || 'Sayso') + extension);
};
