export { default } from '@/components/office/register/MissedScansPage';
