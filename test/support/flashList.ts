import '@shopify/flash-list/jestSetup';

// The set-up of version 2.0.2 also replaces `FlashList` with an export that does not exist.
jest.dontMock('@shopify/flash-list');
