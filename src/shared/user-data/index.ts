export {
  clearUserData,
  DEVICE_STORAGE_KEY_PREFIX,
  registerUserDataCleanup,
  setUserDataOwner,
} from './user-data';
