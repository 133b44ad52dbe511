export { ReportScreen as default } from '../../../components/moderation/ReportScreen';
