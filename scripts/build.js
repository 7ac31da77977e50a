import { buildSqliteIfMissing, installPackagesIfMissing } from './support/install.js';
import { buildWebIfStale } from './support/webBuild.js';

const isInsideInstall = process.env.npm_lifecycle_event === 'prepare';
if (isInsideInstall) {
  await buildWebIfStale();
} else {
  await installPackagesIfMissing();
  await Promise.all([buildSqliteIfMissing(), buildWebIfStale()]);
}
