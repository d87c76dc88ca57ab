// The desktop host keeps them in its data folder, which only its user can read.
export { preferences as secrets } from './preferences';
