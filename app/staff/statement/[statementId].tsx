export { StaffStatementScreen as default } from '../../../components/pay/earnings/StatementScreen';
