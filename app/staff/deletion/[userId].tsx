export { DeletionScreen as default } from '../../../components/accounts/deletion/DeletionScreen';
