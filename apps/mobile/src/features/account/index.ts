export { useStoredSession } from './model/useStoredSession';
export { AccountBar } from './ui/AccountBar';
export { DeleteAccountButton } from './ui/DeleteAccountButton';
export { SessionGuard } from './ui/SessionGuard';
export { SignInReturnScreen } from './ui/SignInReturnScreen';
export { SignInScreen } from './ui/SignInScreen';
