export { InterviewsScreen as default } from '../../../components/hiring/interviews/InterviewsScreen';
