export { NewModuleScreen as default } from '../../../components/learning/ModuleEditor';
