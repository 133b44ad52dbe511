export { LearningScreen as default } from '../../components/learning/LearningScreen';
