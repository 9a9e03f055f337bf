import { startApp } from '../../../test/support/testApp';
import { createTestStorage } from '../../../test/support/testStorage';

test('a launch deletes the exported files', async () => {
  const app = await startApp();
  await app.services.files.shareTextFile('ride.csv', 'text/csv', (appendText) =>
    appendText('t_ms'),
  );

  await app.restart();

  expect(app.phone.state.sharedFiles).toEqual([]);
});

test('a launch whose migration fails closes the connection', async () => {
  const storage = await createTestStorage();
  const connection = await storage.openConnection();
  storage.failStatements((sql) => sql.includes('CREATE TABLE'));
  const createOverrides = () => ({ openSqlConnection: async () => connection });

  await expect(startApp({}, { createOverrides })).rejects.toThrow();

  await expect(connection.runScript('SELECT 1')).rejects.toThrow('connection is closed');
});
