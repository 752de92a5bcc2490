import { z } from 'zod';

/** In the order that documents show them. */
export const LINE_KINDS = ['labor', 'material', 'fee'] as const;

export const lineKindSchema = z.enum(LINE_KINDS);
export type LineKind = z.infer<typeof lineKindSchema>;
