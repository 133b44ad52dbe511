export { CrashScreen as ErrorBoundary } from '../components/navigation/CrashScreen';
export { RootLayout as default } from '../components/navigation/RootLayout';
