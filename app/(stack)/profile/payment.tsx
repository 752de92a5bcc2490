export { HowToPayPage as default } from '@/components/Profile/HowToPayPage';
