export { StatementScreen as default } from '../../../components/pay/earnings/StatementScreen';
