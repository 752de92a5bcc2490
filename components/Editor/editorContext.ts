import { createContext } from 'react';
import type { EditorSectionProps } from './sheetTypes';

/** The editor's parts read the document from here, so an edit re-renders neither the screen's frame nor the list. */
export const EditorContext = createContext<EditorSectionProps | null>(null);
