// A browser needs no root for its gestures, which keeps their library out of the first load.
export { Fragment as Gestures } from 'react';
