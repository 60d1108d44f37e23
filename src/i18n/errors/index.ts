export { auth } from './auth';
export { calls } from './calls';
export { common } from './common';
export { payments } from './payments';
