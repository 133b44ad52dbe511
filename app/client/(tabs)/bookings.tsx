export { BookingsScreen as default } from '../../../components/bookings/BookingsScreen';
