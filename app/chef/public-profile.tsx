export { PublicProfilePreviewScreen as default } from '../../components/chefs/PublicProfilePreviewScreen';
