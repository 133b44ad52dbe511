export { BookingDetailScreen as default } from '../../../components/bookings/BookingDetailScreen';
