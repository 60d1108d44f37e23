import { ScanToPayScreen } from './ScanToPayScreen';

export { ScanToPayScreen } from './ScanToPayScreen';
