export { default } from '@/components/scan/PlateScanScreen';
