import { LockGate } from './LockGate';
import { startAutoLock } from './startAutoLock';

export { LockGate } from './LockGate';
export { startAutoLock } from './startAutoLock';
