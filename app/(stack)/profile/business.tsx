export { BusinessPage as default } from '@/components/Profile/pages';
