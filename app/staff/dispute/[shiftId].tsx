export { DisputeScreen as default } from '../../../components/shifts/disputes/DisputeScreen';
