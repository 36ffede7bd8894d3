export { default } from '@/components/office/delivery/DeliveryPage';
