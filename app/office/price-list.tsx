export { default } from '@/components/office/price-list/PriceListPage';
