export { moneyChatExtension } from './chatExtension';
export { MoneyRequestHost } from './MoneyRequestHost';
export { OpenRequestsScreen } from './OpenRequestsScreen';
export { OpenRequestsSection } from './OpenRequestsSection';
export { RequestMoneyScreen } from './RequestMoneyScreen';
