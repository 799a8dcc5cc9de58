import { DeleteAccountButton } from '#features/account';
import { SettingsScreen } from '#features/settings';

export default function SettingsRoute() {
  return <SettingsScreen footer={<DeleteAccountButton />} />;
}
