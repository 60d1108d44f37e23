export { auth } from './auth';
export { calls } from './calls';
export { chat } from './chat';
export { common } from './common';
export { files } from './files';
export { funding } from './funding';
export { payments } from './payments';
