export { BarcodeScanScreen as default } from '@/components/scan/barcode/BarcodeScanScreen';
