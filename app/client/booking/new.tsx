export { NewBookingScreen as default } from '../../../components/bookings/NewBookingScreen';
