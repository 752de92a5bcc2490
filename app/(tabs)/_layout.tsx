export { MainTabs as default } from '@/components/Shell/MainTabs';
