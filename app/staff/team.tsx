export { TeamScreen as default } from '../../components/accounts/team/TeamScreen';
