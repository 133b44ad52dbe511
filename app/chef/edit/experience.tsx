export { EditExperienceScreen as default } from '../../../components/profile/EditExperienceScreen';
