export { EditVenueScreen as default } from '../../../components/accounts/EditVenueScreen';
