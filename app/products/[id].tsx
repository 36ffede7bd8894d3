export { ProductScreen as default } from '@/components/catalog/ProductScreen';
