export { PhoneLinkScreen as default } from '@/features/calls';
