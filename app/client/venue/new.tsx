export { NewVenueScreen as default } from '../../../components/accounts/venues/NewVenueScreen';
