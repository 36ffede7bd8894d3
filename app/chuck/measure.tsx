export { default } from '@/components/scan/MeasuringScreen';
