export { JobsScreen as default } from '../../../components/matching/feed/JobsScreen';
