export { EditBookingScreen as default } from '../../../../components/bookings/EditBookingScreen';
