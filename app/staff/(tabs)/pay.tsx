export { StaffPayScreen as default } from '../../../components/pay/staff/StaffPayScreen';
