import type { Outcome } from '@/types/basics';
import type { FileFault, RowState } from '@/types/mirror';
import { packBatch, unpackBatch } from './batch';
import { seal, unseal } from './seal';

const FORMAT = 'sayso-mirror';

/** A name is never used twice, so not even a copy of a phone can write over a file. */
export const mirrorFileName = (writer: string, newId: string): string => `sayso_${writer}_${newId}.json`;

export const isMirrorFileName = (name: string): boolean => /^sayso_.+\.json$/.test(name);

export const getWriterId = (fileName: string): string | undefined => fileName.split('_')[1];

export const writeMirrorFile = (rows: readonly RowState[]): string => seal(FORMAT, packBatch(rows));

export const readMirrorFile = (text: string): Outcome<RowState[], FileFault> => unseal(FORMAT, text, unpackBatch);
