export { JobDetailScreen as default } from '../../../components/jobs/JobDetailScreen';
