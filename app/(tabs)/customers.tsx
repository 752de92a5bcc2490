export { Customers as default } from '@/components/Customers/Customers';
