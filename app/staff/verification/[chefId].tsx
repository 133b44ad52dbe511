export { ChefReviewScreen as default } from '../../../components/chefs/verification/ChefReviewScreen';
