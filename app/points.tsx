export { default } from '@/components/points/PointsScreen';
