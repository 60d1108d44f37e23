export { HomeScreen } from './HomeScreen';
export { WidgetEditorScreen } from './WidgetEditorScreen';
