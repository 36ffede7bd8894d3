export { ProviderReturnScreen as default } from '@/components/account/ProviderButtons';
