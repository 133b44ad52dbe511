export { ProfileScreen as default } from '../../../components/chefs/ProfileScreen';
