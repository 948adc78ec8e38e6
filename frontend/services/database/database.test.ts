import { createSqlJsConnection } from '@dev/testing/sqlJsConnection';

import { createDatabase } from './database';

const insertUser = (id) => (sql) => sql.runAsync('INSERT INTO users VALUES (?)', [id]);
const selectUsers = (sql) => sql.getAllAsync('SELECT id FROM users', []);

function insertUserAndFail(id) {
  return async (sql) => {
    await insertUser(id)(sql);
    throw new Error('task failed');
  };
}

let connection;
let database;
let onCommit;

beforeEach(async () => {
  connection = await createSqlJsConnection();
  onCommit = jest.fn();
  database = await createDatabase(connection, onCommit);
});

it('keeps the rows when it is opened again', async () => {
  await database.write([], insertUser('a'));

  const reopened = await createDatabase(connection, onCommit);

  expect(await reopened.read(selectUsers)).toEqual([{ id: 'a' }]);
});

it('rejects a database from a later release', async () => {
  await connection.execAsync('PRAGMA user_version = 999');

  await expect(createDatabase(connection, onCommit)).rejects.toThrow('got 999');
});

it('rolls back only the failed one of two overlapping writes', async () => {
  await Promise.allSettled([
    database.write([], insertUserAndFail('a')),
    database.write([], insertUser('b')),
  ]);

  expect(await database.read(selectUsers)).toEqual([{ id: 'b' }]);
});

it('reports the changed tables after a commit', async () => {
  await database.write(['pets'], insertUser('a'));

  expect(onCommit).toHaveBeenCalledWith(['pets']);
});

it('reports no tables after a rollback', async () => {
  await expect(database.write(['pets'], insertUserAndFail('a'))).rejects.toThrow('task failed');

  expect(onCommit).not.toHaveBeenCalled();
});
