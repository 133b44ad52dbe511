export { EditBankDetailsScreen as default } from '../../../components/chefs/editing/EditBankDetailsScreen';
