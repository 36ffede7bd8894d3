export { default as Messages } from './MessageList';
