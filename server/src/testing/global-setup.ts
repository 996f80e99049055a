export { ensureServerBuilt as default } from '../../../scripts/lib/build.js';
