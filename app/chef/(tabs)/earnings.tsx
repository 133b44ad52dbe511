export { EarningsScreen as default } from '../../../components/pay/earnings/EarningsScreen';
