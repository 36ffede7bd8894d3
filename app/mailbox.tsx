export { MailboxScreen as default } from '@/components/account/MailboxScreen';
