export { EditModuleScreen as default } from '../../../components/learning/ModuleEditor';
