export { DisputeScreen as default } from '../../../components/disputes/DisputeScreen';
