export { default } from '@/components/office/register/RegisterPage';
