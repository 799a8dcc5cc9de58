import { AccountBar } from '#features/account';
import { HomeScreen } from '#features/rooms';

export default function HomeRoute() {
  return <HomeScreen header={<AccountBar />} />;
}
