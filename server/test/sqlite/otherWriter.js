// Another program on the database file, as a replication tool is. It writes and checkpoints until it is told to
// stop, and then prints how often.
import { setTimeout as sleep } from 'node:timers/promises';
import Sqlite from 'better-sqlite3';

const connection = new Sqlite(process.argv[2]);
// Its locks are then brief however slow the disk is.
connection.pragma('synchronous = OFF');
connection.exec('create table others (padding text)');
const write = connection.prepare("insert into others values (printf('%.*c', ?, 'x'))");

let isStopped = false;
process.once('SIGTERM', () => (isStopped = true));
console.log('ready');

let rounds = 0;
while (!isStopped) {
  write.run(rounds % 3000);
  connection.pragma(`wal_checkpoint(${rounds % 2 ? 'passive' : 'truncate'})`);
  rounds += 1;
  await sleep(3);
}
connection.close();
console.log(rounds);
