export { default } from '@/components/chat/InboxScreen';
