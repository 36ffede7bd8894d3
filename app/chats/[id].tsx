export { default } from '@/components/chat/ThreadScreen';
