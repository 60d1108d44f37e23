export { LockGate } from './LockGate';
export { startAutoLock } from './startAutoLock';
