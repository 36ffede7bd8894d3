export { redirectSystemPath } from '@/components/navigation/system-links';
