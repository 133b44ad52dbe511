export { PayRunScreen as default } from '../../../components/pay/staff/PayRunScreen';
