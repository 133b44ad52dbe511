export { EditVenueScreen as default } from '../../../components/accounts/venues/EditVenueScreen';
