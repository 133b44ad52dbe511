export { EditPersonalDetailsScreen as default } from '../../../components/profile/EditPersonalDetailsScreen';
