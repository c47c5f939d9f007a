export { GroupFormPage } from './ui/GroupFormPage';
