export { StaffInvoicesScreen as default } from '../../components/pay/staff/StaffInvoicesScreen';
