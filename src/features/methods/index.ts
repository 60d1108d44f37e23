export { ExternalWalletScreen } from './ExternalWalletScreen';
export { LinkedMethodsScreen } from './LinkedMethodsScreen';
export { ProviderGate } from './ProviderGate';
export { type LinkedMethod, useAddCardMutation, useLinkedMethodsQuery } from './queries';
export { redirectCardFormReturn } from './redirectCardFormReturn';
