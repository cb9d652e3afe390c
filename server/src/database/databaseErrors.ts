const ER_CON_COUNT_ERROR = 1040;
const ER_SERVER_SHUTDOWN = 1053;
const ER_DUP_ENTRY = 1062;
const ER_LOCK_WAIT_TIMEOUT = 1205;
const ER_LOCK_DEADLOCK = 1213;
const MARIADB_ER_CONNECTION_KILLED = 1927;

const TRANSIENT_ERROR_NUMBERS = [
  ER_CON_COUNT_ERROR,
  ER_SERVER_SHUTDOWN,
  ER_LOCK_WAIT_TIMEOUT,
  ER_LOCK_DEADLOCK,
  MARIADB_ER_CONNECTION_KILLED,
];

function hasErrorNumber(error: unknown, errorNumber: number): boolean {
  return error instanceof Error && 'errno' in error && error.errno === errorNumber;
}

export function isDuplicateKeyError(error: unknown): boolean {
  return hasErrorNumber(error, ER_DUP_ENTRY);
}

export function isTransientDatabaseError(error: unknown): boolean {
  // mysql2 sets `fatal` on every error that refuses or ends a connection.
  const isConnectionError = error instanceof Error && 'fatal' in error && error.fatal === true;
  return (
    isConnectionError ||
    TRANSIENT_ERROR_NUMBERS.some((errorNumber) => hasErrorNumber(error, errorNumber))
  );
}
