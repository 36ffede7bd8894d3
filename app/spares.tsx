export { default } from '@/components/tooling/SparesScreen';
