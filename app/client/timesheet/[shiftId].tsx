export { TimesheetScreen as default } from '../../../components/timesheets/TimesheetScreen';
