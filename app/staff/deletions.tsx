export { DeletionsScreen as default } from '../../components/accounts/deletion/DeletionsScreen';
