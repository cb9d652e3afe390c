const SETTING_HINT = 'Set DATABASE_URL in the environment or in .env (see .env.example).';

function buildCreateUserHint(host: string): string[] {
  return [
    'To create a user for this project, run in "sudo mysql":',
    "  CREATE USER 'otodana'@'127.0.0.1' IDENTIFIED BY 'otodana';",
    "  GRANT ALL ON `otodana%`.* TO 'otodana'@'127.0.0.1';",
    'Then add this line to .env:',
    `  DATABASE_URL=mysql://otodana:otodana@${host}/otodana?allowPublicKeyRetrieval=true`,
  ];
}

/** Returns the lines that say what failed and what to do. They never include the password. */
export function describeDatabaseError(
  error: { code?: unknown; message: string },
  databaseUrl: URL,
): string[] {
  const { host, username } = databaseUrl;

  switch (error.code) {
    case 'ECONNREFUSED':
    case 'ENOTFOUND':
    case 'EAI_AGAIN':
    case 'EHOSTUNREACH':
    case 'ETIMEDOUT':
      return [
        `MySQL is not reachable at ${host} (${error.code}).`,
        'Start it, for example with "brew services start mysql" or "sudo systemctl start mysql".',
        `Does it run at another address? ${SETTING_HINT}`,
        'To try the app without MySQL, run "npm run dev:fixtures".',
      ];
    case 'ER_ACCESS_DENIED_NO_PASSWORD_ERROR':
      return [
        `MySQL at ${host} refused "${username}" (error 1698): the user is unknown, or is limited`,
        'to the Unix socket, as root is by default in MariaDB and in the MySQL of Ubuntu.',
        ...buildCreateUserHint(host),
      ];
    case 'ER_ACCESS_DENIED_ERROR':
    case 'ER_DBACCESS_DENIED_ERROR':
      return [
        `MySQL at ${host} refused: ${error.message}.`,
        SETTING_HINT,
        ...buildCreateUserHint(host),
      ];
    case 'PUBLIC_KEY_RETRIEVAL_NOT_ALLOWED':
      return [
        `MySQL at ${host} needs its public key to be retrieved for a password login without TLS.`,
        'If it runs on this machine, append ?allowPublicKeyRetrieval=true to DATABASE_URL.',
      ];
    default:
      return [`The connection to MySQL at ${host} failed: ${error.message}`, SETTING_HINT];
  }
}
