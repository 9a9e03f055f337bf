import { AppState, type AppStateStatus } from 'react-native';
import { createEmitter } from '../../../src/utils/emitter';

/** Starts in the foreground. Returns a function that changes the state and notifies listeners. */
export function installFakeAppState() {
  const changes = createEmitter<AppStateStatus>();
  AppState.currentState = 'active';
  jest.mocked(AppState.addEventListener).mockImplementation((type, listener) => ({
    remove: type === 'change' ? changes.subscribe(listener) : () => {},
  }));

  return function setAppState(state: AppStateStatus) {
    AppState.currentState = state;
    changes.emit(state);
  };
}
