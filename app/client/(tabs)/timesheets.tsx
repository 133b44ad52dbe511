export { TimesheetsScreen as default } from '../../../components/timesheets/TimesheetsScreen';
