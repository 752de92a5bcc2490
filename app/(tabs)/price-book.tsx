export { PriceBook as default } from '@/components/PriceBook/PriceBook';
