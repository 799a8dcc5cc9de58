import { fireEvent, screen } from '@testing-library/react-native';
import { emitNativeEvent, findButton, pressButton } from './support/app';
import { launchIntoNewRoom } from './support/room';

test('Back from a room leads to Home and keeps the seat', async () => {
  const { user, code } = await launchIntoNewRoom();

  emitNativeEvent('hardwareBackPress');

  await findButton('Create room');
  expect((await user.request('GET', '/rooms/recent')).body).toMatchObject([{ code }]);
});

test('Back closes a sheet and stays in the room', async () => {
  await launchIntoNewRoom();
  await pressButton('Leave');

  // Android sends Back to the modal's window, not to the app's BackHandler.
  fireEvent(await findButton('Keep my seat'), 'requestClose');

  await findButton('Export');
  expect(screen.queryByText('Keep my seat')).toBeNull();
});
