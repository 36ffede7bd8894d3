export { MountingSheetScreen as default } from '@/components/kits/MountingSheetScreen';
