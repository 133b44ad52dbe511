export { ShiftScreen as default } from '../../../components/shifts/detail/ShiftScreen';
