export { MainLayout as default } from '@/features/shell';

export const unstable_settings = { anchor: '(tabs)' };
