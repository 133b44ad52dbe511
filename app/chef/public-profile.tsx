export { PublicProfilePreviewScreen as default } from '../../components/profile/PublicProfilePreviewScreen';
