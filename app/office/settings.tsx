export { default } from '@/components/office/settings/SettingsPage';
