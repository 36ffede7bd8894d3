export { default } from '@/components/orders/DocumentScreen';
