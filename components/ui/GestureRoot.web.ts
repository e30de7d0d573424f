// Browsers need no root view, which keeps gesture-handler out of the entry chunk.
export { Fragment as GestureRoot } from 'react';
