export { LegalScreen as default } from '@/components/account/LegalScreen';
