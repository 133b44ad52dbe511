export { EditPersonalDetailsScreen as default } from '../../../components/chefs/editing/EditPersonalDetailsScreen';
