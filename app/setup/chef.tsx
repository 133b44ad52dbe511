export { ChefSetupScreen as default } from '../../components/chefs/editing/ChefSetupScreen';
