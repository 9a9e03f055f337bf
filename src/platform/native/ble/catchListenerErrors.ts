/** Logs what `listener` throws. An exception that escapes a native event handler ends the app. */
export function catchListenerErrors<Arguments extends unknown[]>(
  listener: (...listenerArguments: Arguments) => void,
) {
  return (...listenerArguments: Arguments): void => {
    try {
      listener(...listenerArguments);
    } catch (error) {
      console.error('BLE event listener threw', error);
    }
  };
}
