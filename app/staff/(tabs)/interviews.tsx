export { InterviewsScreen as default } from '../../../components/interviews/InterviewsScreen';
