export { default } from '@/components/office/OfficeFrame';
