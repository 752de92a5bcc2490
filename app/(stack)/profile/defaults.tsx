export { DefaultsPage as default } from '@/components/Profile/DefaultsPage';
