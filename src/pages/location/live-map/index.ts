export { LiveMapPage } from './ui/LiveMapPage';
