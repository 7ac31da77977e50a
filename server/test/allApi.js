// Runs the files named in API_TESTS in this one process, since loading the server takes longer than most of them.
import { pathToFileURL } from 'node:url';

for (const file of JSON.parse(process.env.API_TESTS)) await import(pathToFileURL(file));
