export { default } from '@/components/scan/ChuckPickerScreen';
