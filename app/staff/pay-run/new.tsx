export { PayRunPreviewScreen as default } from '../../../components/pay/staff/PayRunPreviewScreen';
