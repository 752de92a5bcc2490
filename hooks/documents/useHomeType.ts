import { useStore } from 'zustand';
import { homeStore } from '@/store/home';
import type { DocumentType } from '@/types/document';

const show = (type: DocumentType): void => homeStore.setState({ type });

export const useHomeType = (): [DocumentType, typeof show] => [useStore(homeStore, ({ type }) => type), show];
