const SQLITE_TROUBLE = /^SQLITE_(BUSY|LOCKED|FULL|IOERR|CANTOPEN|READONLY|NOMEM)/;
/** Lost connection, read-only standby, deadlock, no resources, not accepting connections, shutdown, I/O. */
const POSTGRES_TROUBLE = /^(08...|25006|25P03|40...|53...|55000|57...|58...)$/;
const NETWORK_TROUBLE = /^(ECONN|EPIPE|ETIMEDOUT|EHOST|ENET|ENOTFOUND|EAI_AGAIN)/;
/** node-postgres gives these no code. */
const DRIVER_TROUBLE =
  /^Connection terminated|^timeout (exceeded|expired)|^Query read timeout|is not queryable/;

/** Whether the database is out of reach for now, as opposed to a fault in this program. */
export const isOutage = ({ code = '', message }) =>
  [SQLITE_TROUBLE, POSTGRES_TROUBLE, NETWORK_TROUBLE].some((codes) => codes.test(code)) ||
  DRIVER_TROUBLE.test(message);

export const isUniqueViolation = ({ code }) =>
  ['23505', 'SQLITE_CONSTRAINT_UNIQUE', 'SQLITE_CONSTRAINT_PRIMARYKEY'].includes(code);
