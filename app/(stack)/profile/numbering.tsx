export { NumberingPage as default } from '@/components/Profile/pages';
