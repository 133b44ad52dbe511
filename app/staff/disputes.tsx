export { DisputesScreen as default } from '../../components/shifts/disputes/DisputesScreen';
