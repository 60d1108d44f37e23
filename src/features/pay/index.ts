export { ScanToPayScreen } from './ScanToPayScreen';
