export {
  clearUserData,
  DEVICE_STORAGE_KEY_PREFIX,
  registerUserDataCleanup,
  setUserDataOwner,
  storeOwnerId,
} from './user-data';
