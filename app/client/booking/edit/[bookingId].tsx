export { EditBookingScreen as default } from '../../../../components/bookings/form/EditBookingScreen';
