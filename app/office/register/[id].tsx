export { default } from '@/components/office/register/ModelPage';
