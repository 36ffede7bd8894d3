export { default } from '../OfficeFrame';
