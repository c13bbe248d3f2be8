import { shareConnection } from '../../dev/preview/shareConnection';
import { createMemoryDatabase } from '../fakes/sqlJsDatabase';

async function restartDuringTransaction() {
  const openConnection = shareConnection(await (await createMemoryDatabase()).openConnection());
  const killedConnection = await openConnection();
  await killedConnection.runScript('CREATE TABLE Item (id); BEGIN; INSERT INTO Item VALUES (1)');
  return { killedConnection, connection: await openConnection() };
}

test('a restart rolls back the open transaction', async () => {
  const { connection } = await restartDuringTransaction();
  expect(await connection.query('SELECT id FROM Item')).toEqual([]);
});

test('a restart rejects later statements of the killed process', async () => {
  const { killedConnection } = await restartDuringTransaction();
  await expect(killedConnection.run('INSERT INTO Item VALUES (2)')).rejects.toThrow('has been killed');
});
