export { useCrashReporting } from './model/useCrashReporting';
export { CrashScreen } from './ui/CrashScreen';
