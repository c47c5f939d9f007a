export { PlaceField } from './ui/PlaceField';
export { PlaceSheet } from './ui/PlaceSheet';
