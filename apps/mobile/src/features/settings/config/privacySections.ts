import { FORMER_ARTIST_NAME } from '@halfsies/shared';

export const PRIVACY_SECTIONS = [
  {
    title: 'What we keep',
    body: 'Your display name and the ID that Google gives your account. Your rooms, your strokes and your saved colors, with the time each was made, and when you last used the app or were in a room. We never ask Google for your email, and we don’t keep your profile picture.',
  },
  {
    title: 'What your partner sees',
    body: 'Your display name, your strokes, and whether you are in the room. Never your ID. Anyone who has a room’s code can take its free seat and see the picture, so share it only with your partner.',
  },
  {
    title: 'On this device',
    body: 'Your settings, copies of your recent rooms, and strokes that are waiting to be sent. Signing out deletes them. Exports and replays are made on this device and are never uploaded.',
  },
  {
    title: 'Your network address',
    body: 'Our server holds a fingerprint of it for ten minutes to stop people from guessing room codes. It isn’t written to our logs or our database.',
  },
  {
    title: 'Crash reports',
    body: 'If the app crashes or freezes, it may send Sentry the error, details of the device and its system, and a random ID for this installation. A report has no name, sign-in token, room code or drawing in it. You can turn reports off in Settings.',
  },
  {
    title: 'Deleting your account',
    body: `Delete account in Settings removes your name, your ID, your saved colors and your seats. Your strokes stay in their rooms, shown as “${FORMER_ARTIST_NAME}”.`,
  },
  { title: 'No ads', body: 'Halfsies is free. It has no ads, no subscriptions and no analytics.' },
];
