export { default } from '@/components/tooling/ToolingScreen';
