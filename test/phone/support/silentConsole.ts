/** Dripsy reads this deprecated component on import. The app does not render it. */
const DRIPSY_WARNING = 'SafeAreaView has been deprecated';

const warningSpy = jest.spyOn(console, 'warn').mockReturnValue();
export const errorSpy = jest.spyOn(console, 'error').mockReturnValue();

afterEach(() => {
  const messages = [warningSpy, errorSpy].flatMap((spy) => spy.mock.calls.splice(0)).map((parts) => parts.join(' '));
  expect(messages.filter((message) => !message.startsWith(DRIPSY_WARNING))).toEqual([]);
});
