/** A browser delays repeated timers by 4 ms, and by a second in a background tab. It does not delay messages. */
export function waitForNextTask(): Promise<void> {
  const { port1: receiver, port2: sender } = new MessageChannel();
  return new Promise((resolve) => {
    receiver.onmessage = () => {
      receiver.close();
      resolve();
    };
    sender.postMessage(null);
  });
}
