export { BusinessScreen as default } from '../../components/accounts/BusinessScreen';
