export { default } from '@/components/companies/CompaniesScreen';
