export { StaffBookingScreen as default } from '../../../components/hiring/unfilled/StaffBookingScreen';
