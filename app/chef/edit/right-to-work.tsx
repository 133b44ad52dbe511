export { EditRightToWorkScreen as default } from '../../../components/chefs/editing/EditRightToWorkScreen';
