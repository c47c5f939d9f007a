export { startPushRegistration } from './model/push-registration';
export { NotificationPermissionNotice } from './ui/NotificationPermissionNotice';
export { NotificationPrompt } from './ui/NotificationPrompt';
export { NotificationTapHandler } from './ui/NotificationTapHandler';
