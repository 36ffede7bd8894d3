export { ChuckFormScreen as default } from '@/components/tooling/ChuckFormScreen';
