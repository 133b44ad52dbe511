export { ChefTabs as default } from '../../../components/navigation/ChefTabs';
