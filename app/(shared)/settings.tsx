export { SettingsScreen as default } from '../../components/accounts/settings/SettingsScreen';
