const WRITES = /^\s*(insert|update|delete|commit)/i;

/** Wraps a connection to list its statements and to make it fail as a full disk or a killed process would. */
export function spyOnSql(connection) {
  let writesUntilFailure = Infinity;
  let keepsFailing = false;
  let isDead = false;
  const spy = {
    statements: [],
    /** How many statements have been made to fail. */
    failures: 0,
    /** Fails the Nth write from now, and with `andLater` all after it, until `heal`. */
    failWrite(n, { andLater = false } = {}) {
      writesUntilFailure = n;
      keepsFailing = andLater;
    },
    heal: () => spy.failWrite(Infinity),
    async kill() {
      isDead = true;
      await connection.close();
    },
    async query(sql, params = []) {
      if (isDead) throw new Error('The process was killed.');
      if (WRITES.test(sql) && (--writesUntilFailure === 0 || (keepsFailing && writesUntilFailure < 0))) {
        spy.failures++;
        throw new Error('database or disk is full');
      }
      if (spy.statements.push(sql) > 100_000) spy.statements.splice(0, 50_000);
      return connection.query(sql, params);
    },
    exec: (sql) => connection.exec(sql),
    close: () => connection.close(),
  };
  return spy;
}
