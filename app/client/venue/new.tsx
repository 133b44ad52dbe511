export { NewVenueScreen as default } from '../../../components/accounts/NewVenueScreen';
