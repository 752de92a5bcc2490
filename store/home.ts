import { create } from 'zustand';
import type { DocumentType } from '@/types/document';

/** Which list Home shows. It follows the document that was open last, so going back finds it. */
export const homeStore = create<{ type: DocumentType }>(() => ({ type: 'estimate' }));
