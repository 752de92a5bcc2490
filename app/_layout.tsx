export { Crash as ErrorBoundary } from '@/components/Shell/Crash';
export { Navigation as default } from '@/components/Shell/Navigation';

/** A screen that a notification or a link opens has Home behind it. */
export const unstable_settings = { anchor: '(tabs)' };
