export { BusinessPage as default } from '@/components/Profile/BusinessPage';
