export { default } from '@/components/office/catalog/ProductPage';
