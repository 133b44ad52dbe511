export { YourDataScreen as default } from '../../components/accounts/settings/YourDataScreen';
