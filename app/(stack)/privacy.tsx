export { Privacy as default } from '@/components/Settings/Privacy';
