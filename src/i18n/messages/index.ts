export { account } from './account';
export { auth } from './auth';
export { common } from './common';
export { photos } from './photos';
export { price } from './price';
export { units } from './units';
export { vehicles } from './vehicles';
