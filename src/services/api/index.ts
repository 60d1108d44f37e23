export { ApiError, type ApiErrorCode, hasErrorCode, isRejection } from './ApiError';
export { type ApiClient, type ApiResult, callApi, configureApi, getServerUrl } from './client';
export type * from './types';
