export { ClientTabs as default } from '../../../components/navigation/ClientTabs';
