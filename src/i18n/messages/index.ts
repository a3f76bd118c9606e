export { common } from './common';
export { price } from './price';
export { units } from './units';
