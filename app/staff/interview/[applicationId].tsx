export { InterviewScreen as default } from '../../../components/hiring/interviews/InterviewScreen';
