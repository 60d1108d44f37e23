export { FileAttachment } from './FileAttachment';
export { FilePickerSheet } from './FilePickerSheet';
export { PhotoViewerScreen } from './PhotoViewerScreen';
export { shareGeneratedFile, useShareFile } from './share';
export type { LocalFile, StoredFile } from './types';
export { discardLocalFile, uploadFile } from './upload';
