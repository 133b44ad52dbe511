export { ChefSetupScreen as default } from '../../components/profile/ChefSetupScreen';
