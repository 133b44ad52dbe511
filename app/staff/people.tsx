export { PeopleScreen as default } from '../../components/accounts/people/PeopleScreen';
