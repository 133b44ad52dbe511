export { TimesheetsScreen as default } from '../../../components/shifts/timesheets/TimesheetsScreen';
