export { DeletionScreen as default } from '../../../components/deletions/DeletionScreen';
