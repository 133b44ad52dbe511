export { InvoiceScreen as default } from '../../../components/pay/invoices/InvoiceScreen';
