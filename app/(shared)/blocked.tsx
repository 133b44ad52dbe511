export { BlocksScreen as default } from '../../components/moderation/BlocksScreen';
