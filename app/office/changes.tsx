export { default } from '@/components/office/changes/ChangesPage';
