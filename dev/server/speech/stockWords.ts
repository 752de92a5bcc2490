const HEADER = 'Trie Language Model';
const QUANTIZER_TABLE_BYTES = 65_536 * 4;
const UNIGRAM_BYTES = 12;
const LOG_BASE = 1.0001;

/**
 * How likely each word is in everyday English, from pocketsphinx's own language model. That file holds a header,
 * quantizer tables, a record for each word, the longer n-grams, and last the words, each ended by a zero byte.
 */
export const readStockWords = (model: Buffer): [word: string, probability: number][] => {
	const order = model.readUInt8(HEADER.length);
	const count = model.readUInt32LE(HEADER.length + 1);
	const unigrams = HEADER.length + 1 + 4 * order + 4 + (2 * order - 3) * QUANTIZER_TABLE_BYTES;
	const words = model
		.toString('latin1', model.length - 32 * count, model.length - 1)
		.split('\0')
		.slice(-count);
	return words.map((word, index) => [word, LOG_BASE ** model.readFloatLE(unigrams + index * UNIGRAM_BYTES)]);
};
