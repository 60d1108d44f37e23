export { useRecentRecipientsQuery } from './queries';
export { useContactNumberPicker } from './useContactNumberPicker';
export { UserPicker } from './UserPicker';
