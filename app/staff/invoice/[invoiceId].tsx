export { StaffInvoiceScreen as default } from '../../../components/pay/staff/StaffInvoiceScreen';
