export { YourDataScreen as default } from '../../components/settings/YourDataScreen';
