export { AppFrame as default } from '@/components/navigation/AppFrame';
export { CrashScreen as ErrorBoundary } from '@/components/navigation/DeadEnds';
