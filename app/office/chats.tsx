export { default } from '@/components/chat/OfficeChats';
