export { DeletionsScreen as default } from '../../components/deletions/DeletionsScreen';
