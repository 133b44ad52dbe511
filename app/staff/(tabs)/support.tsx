export { SupportInboxScreen as default } from '../../../components/messages/SupportInboxScreen';
