export { default } from '@/components/scan/ChuckJawsScreen';
