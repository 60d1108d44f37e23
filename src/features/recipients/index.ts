import { UserPicker } from './UserPicker';
import { useRecentRecipientsQuery } from './queries';
import { useContactNumberPicker } from './useContactNumberPicker';

export { useRecentRecipientsQuery } from './queries';
export { useContactNumberPicker } from './useContactNumberPicker';
export { UserPicker } from './UserPicker';
