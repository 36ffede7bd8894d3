export { default } from '@/components/office/catalog/ProductsPage';
