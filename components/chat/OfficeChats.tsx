export { default } from '../office/OfficeFrame';
