export { ClientSetupScreen as default } from '../../components/accounts/ClientSetupScreen';
