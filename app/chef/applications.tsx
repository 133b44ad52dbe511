export { ApplicationsScreen as default } from '../../components/hiring/ApplicationsScreen';
