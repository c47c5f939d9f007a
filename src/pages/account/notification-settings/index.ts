export { NotificationSettingsPage } from './ui/NotificationSettingsPage';
