export { StaffModulesScreen as default } from '../../components/learning/StaffModulesScreen';
