export { usePhotoPicker } from './model/use-photo-picker';
