export { JobDetailScreen as default } from '../../../components/matching/JobDetailScreen';
