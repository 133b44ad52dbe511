export { ChefReviewScreen as default } from '../../../components/verification/ChefReviewScreen';
