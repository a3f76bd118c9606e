export { common } from './common';
export { units } from './units';
