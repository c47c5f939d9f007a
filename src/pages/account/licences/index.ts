export { LicencesPage } from './ui/LicencesPage';
