export { WidgetEditorScreen as default } from '@/features/home';
