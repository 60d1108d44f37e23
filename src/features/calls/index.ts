export { CallCreditScreen } from './CallCreditScreen';
export { CallsScreen } from './CallsScreen';
export { callChatExtension } from './chat/callChatExtension';
export { CallHost } from './inCall/CallHost';
export { PhoneLinkScreen } from './PhoneLinkScreen';
export { formatDestination } from './presentation';
export { countAffordableMinutes, useCallAccountQuery } from './queries';
