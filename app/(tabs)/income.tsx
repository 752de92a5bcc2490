export { Income as default } from '@/components/Income/Income';
