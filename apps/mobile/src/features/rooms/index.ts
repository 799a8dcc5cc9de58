export { HomeScreen } from './ui/HomeScreen';
export { LeaveSheet } from './ui/LeaveSheet';
export { RemoveGuestSheet } from './ui/RemoveGuestSheet';
export { RoomGuard } from './ui/RoomGuard';
