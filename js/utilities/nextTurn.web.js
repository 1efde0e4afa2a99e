/** By a message, since a hidden tab gets few timers and idle callbacks. */
export const nextTurn = () =>
  new Promise(resolve => {
    const {port1, port2} = new MessageChannel();
    port1.onmessage = () => resolve(port1.close());
    port2.postMessage(null);
  });
