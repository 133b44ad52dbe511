export { StaffTabs as default } from '../../../components/navigation/StaffTabs';
