import SQLite from 'react-native-sqlite-storage';

SQLite.enablePromise(true);

// The library rejects with plain objects and strings.
const throwAsError = failure => {
  throw new Error(failure?.message ?? String(failure));
};

/** Opens a connection with the library's options. The app sends BEGIN and COMMIT itself. */
export const openConnection = async options => {
  const database = await SQLite.openDatabase(options).catch(throwAsError);
  return {
    execute: async (sql, parameters = []) => {
      const [result] = await database
        .executeSql(sql, parameters)
        .catch(throwAsError);
      return result.rows.raw();
    },
    close: () => database.close().catch(throwAsError),
  };
};

export const openDatabase = name =>
  openConnection({ name, location: 'default' });
