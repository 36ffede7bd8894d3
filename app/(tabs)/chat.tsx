export { ContactScreen as default } from '@/components/account/ContactScreen';
