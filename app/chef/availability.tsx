export { AvailabilityScreen as default } from '../../components/matching/availability/AvailabilityScreen';
