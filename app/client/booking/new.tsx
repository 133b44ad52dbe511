export { NewBookingScreen as default } from '../../../components/bookings/form/NewBookingScreen';
