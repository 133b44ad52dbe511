export { PersonScreen as default } from '../../../components/accounts/people/PersonScreen';
