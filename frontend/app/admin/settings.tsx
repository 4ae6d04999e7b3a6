export { SettingsScreen as default } from '../../components/admin/SettingsScreen';
