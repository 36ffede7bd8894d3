export { default } from '@/components/office/orders/OrdersPage';
