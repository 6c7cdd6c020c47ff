interface Target {
  host: string;
  port: number;
  user: string;
  database: string;
}

const unreachable = ['ECONNREFUSED', 'ENOENT', 'ENOTFOUND', 'EAI_AGAIN', 'EADDRNOTAVAIL'];

function asAdministrator(command: string): string {
  return `  Linux:  sudo -u postgres ${command}\n  macOS:  ${command}`;
}

/** What went wrong and the command that mends it, for the faults of a new PostgreSQL. */
export function databaseFix(
  { code = '', message }: { code?: string; message: string },
  { host, port, user, database }: Target,
): string | undefined {
  const withPassword = `  DATABASE_URL=postgres://${user}:PASSWORD@${host}:${port}/${database}`;

  if (unreachable.includes(code)) {
    return [
      `PostgreSQL is not answering at ${host}:${port}. Start it:`,
      '  Linux:  sudo service postgresql start\n  macOS:  brew services start postgresql',
      'If it runs elsewhere, set DATABASE_URL in .env.',
    ].join('\n\n');
  }
  if (code === '28000' && /does not exist/.test(message)) {
    return [
      `PostgreSQL has no role named "${user}". Create it:`,
      asAdministrator(`createuser --port ${port} --createdb ${user}`),
    ].join('\n\n');
  }
  // A server that asks for passwords does not reveal whether the role exists.
  if (code.startsWith('28') || /SASL.*password/.test(message)) {
    return [
      `PostgreSQL wants the right password for "${user}". Put this line in .env:`,
      withPassword,
      'If that role does not exist yet, create it first:',
      asAdministrator(`createuser --port ${port} --createdb --pwprompt ${user}`),
    ].join('\n\n');
  }
  if (code === '42501') {
    return [
      `The role "${user}" may not create the database "${database}". Allow it:`,
      asAdministrator(`psql --port ${port} postgres -c 'ALTER ROLE "${user}" CREATEDB'`),
    ].join('\n\n');
  }
  return undefined;
}
