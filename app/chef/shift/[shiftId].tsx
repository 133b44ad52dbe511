export { ShiftScreen as default } from '../../../components/shifts/ShiftScreen';
