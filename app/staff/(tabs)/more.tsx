export { MoreScreen as default } from '../../../components/accounts/team/MoreScreen';
