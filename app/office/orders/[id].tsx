export { default } from '@/components/office/orders/OrderPage';
