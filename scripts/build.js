import { installIfMissing } from './support/install.js';
import { buildWebIfStale } from './support/webBuild.js';

// As "prepare", this runs inside an install.
if (process.env.npm_lifecycle_event !== 'prepare') installIfMissing();
buildWebIfStale();
