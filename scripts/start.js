import { pathToFileURL } from 'node:url';
import './build.js';
import { serverProgram } from './lib/build.js';

// The demo runs in this process, so that whatever stops this one stops the server.
process.argv.splice(2, 0, 'demo');
await import(pathToFileURL(serverProgram).href);
