import { startApp } from '../../../test/support/testApp';
import { createAppRuntime } from '../appRuntime';

test.each([
  ['foreground', 'started'],
  ['background', 'idle'],
])('a runtime created in the %s is %s before the first mount', async (appState, expectedStatus) => {
  const { services, time } = await startApp();
  await services.dispose();
  const lifecycle = { ...services.lifecycle, isForeground: () => appState === 'foreground' };

  const runtime = createAppRuntime({ ...services, lifecycle });
  await time.advance(100);
  expect(runtime.store.getState().status).toBe(expectedStatus);

  runtime.start();
  await time.advance(100);
  expect(runtime.store.getState()).toMatchObject({ status: 'started', startCount: 1 });
});
