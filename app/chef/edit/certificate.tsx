export { EditCertificateScreen as default } from '../../../components/profile/EditCertificateScreen';
