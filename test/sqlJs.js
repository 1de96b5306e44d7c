/** Android's driver binds the parameters of a SELECT as text, and null as an empty string. */
export const bindLikeAndroid = (sql, parameters) =>
  /^(INSERT|UPDATE|DELETE)/.test(sql)
    ? parameters
    : parameters.map(value => String(value ?? ''));

/** Runs one statement on a sql.js database and returns its rows. */
export const executeSql = (database, sql, parameters = []) => {
  const statement = database.prepare(sql, bindLikeAndroid(sql, parameters));
  const rows = [];
  try {
    while (statement.step()) {
      rows.push(statement.getAsObject());
    }
  } finally {
    statement.free();
  }
  return rows;
};
