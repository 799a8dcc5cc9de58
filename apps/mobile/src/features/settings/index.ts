export { PrivacyScreen } from './ui/PrivacyScreen';
export { SettingsScreen } from './ui/SettingsScreen';
