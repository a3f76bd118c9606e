export { account } from './account';
export { auth } from './auth';
export { common } from './common';
export { price } from './price';
export { units } from './units';
