import { expect, test } from './fixtures';

test('starts on the Dashboard and connects by id once a controller is linked', async ({ app }) => {
  await app.openConnected();

  await app.open({ sensorOverrides: { rpm: 4200 } });

  await expect(app.getElement('value-rpm')).toHaveText('4200');
  await expect(app.getButton('Scan')).toBeHidden();
});
