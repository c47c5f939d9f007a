export { EditProfilePage } from './ui/EditProfilePage';
export { ProfileSetupPage } from './ui/ProfileSetupPage';
