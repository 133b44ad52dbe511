export { EditCertificateScreen as default } from '../../../components/chefs/editing/EditCertificateScreen';
