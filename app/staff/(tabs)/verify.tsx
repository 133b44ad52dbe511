export { VerificationQueueScreen as default } from '../../../components/verification/VerificationQueueScreen';
