export { ShiftsScreen as default } from '../../../components/shifts/lists/ShiftsScreen';
