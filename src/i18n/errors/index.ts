export { auth } from './auth';
export { common } from './common';
export { payments } from './payments';
