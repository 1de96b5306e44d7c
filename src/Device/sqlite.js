import SQLite from 'react-native-sqlite-storage';

// The library's own promise mode resolves before the database is open, and so hides a failure.
// Its callbacks fail with plain objects and strings.
const toPromise = callLibrary =>
  new Promise((resolve, reject) =>
    callLibrary(resolve, failure =>
      reject(new Error(failure?.message ?? String(failure))),
    ),
  );

/** Opens a connection with the library's options. The app sends BEGIN and COMMIT itself. */
export const openConnection = async options => {
  const database = await toPromise((onSuccess, onError) =>
    SQLite.openDatabase(options, onSuccess, onError),
  );
  return {
    execute: async (sql, parameters = []) => {
      const result = await toPromise((onSuccess, onError) =>
        database.executeSql(sql, parameters, onSuccess, onError),
      );
      return result.rows.raw();
    },
    close: () =>
      toPromise((onSuccess, onError) => database.close(onSuccess, onError)),
  };
};

export const openDatabase = name =>
  openConnection({ name, location: 'default' });
