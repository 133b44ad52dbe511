export { EditRightToWorkScreen as default } from '../../../components/profile/EditRightToWorkScreen';
