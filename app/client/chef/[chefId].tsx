export { PublicProfileScreen as default } from '../../../components/chefs/PublicProfileScreen';
