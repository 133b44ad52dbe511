export { DisputesScreen as default } from '../../components/disputes/DisputesScreen';
