export { InterviewScreen as default } from '../../../components/interviews/InterviewScreen';
