export { InvoicesScreen as default } from '../../../components/pay/invoices/InvoicesScreen';
