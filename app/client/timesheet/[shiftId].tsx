export { TimesheetScreen as default } from '../../../components/shifts/timesheets/TimesheetScreen';
