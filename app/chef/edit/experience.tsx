export { EditExperienceScreen as default } from '../../../components/chefs/editing/EditExperienceScreen';
