export { EditBankDetailsScreen as default } from '../../../components/profile/EditBankDetailsScreen';
