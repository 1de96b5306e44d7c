// A module worker. The preview serves it and its imports as they are, without bundling.
import initSqlite from '../../node_modules/@sqlite.org/sqlite-wasm/dist/index.mjs';
import { expose } from '../../node_modules/comlink/dist/esm/comlink.mjs';

// A database and its journal, for each of several users.
const FILE_CAPACITY = 16;

/** Resolves once no other page has the files open. The lock is held until this worker ends. */
const acquireLock = () =>
  new Promise(resolve =>
    navigator.locks.request('sqlite', () => {
      resolve();
      return new Promise(() => {});
    }),
  );

const openPool = async () => {
  const [sqlite] = await Promise.all([initSqlite(), acquireLock()]);
  return sqlite.installOpfsSAHPoolVfs({ initialCapacity: FILE_CAPACITY });
};

const poolPromise = openPool();
const databases = new Map();

expose({
  importFile: async (name, bytes) =>
    (await poolPromise).importDb(`/${name}`, bytes),
  open: async name => {
    const { OpfsSAHPoolDb } = await poolPromise;
    databases.set(name, new OpfsSAHPoolDb(`/${name}`));
  },
  execute: (name, sql, parameters) =>
    databases
      .get(name)
      .selectObjects(sql, parameters.length > 0 ? parameters : undefined),
  close: name => databases.get(name).close(),
});
