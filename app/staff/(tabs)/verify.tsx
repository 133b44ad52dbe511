export { VerificationQueueScreen as default } from '../../../components/chefs/verification/VerificationQueueScreen';
