export { ModuleScreen as default } from '../../../components/learning/ModuleScreen';
