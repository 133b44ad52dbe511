export { DeleteAccountScreen as default } from '../../components/accounts/deletion/DeleteAccountScreen';
