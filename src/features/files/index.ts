export { FileAttachment } from './FileAttachment';
export { FilePickerSheet } from './FilePickerSheet';
export { PhotoViewerScreen } from './PhotoViewerScreen';
export { shareFile, shareGeneratedFile, useShareFile } from './share';
export {
  cancelTransfer as cancelUpload,
  isTransferCancelled as isUploadCancelled,
  useTransferProgress as useUploadProgress,
} from './transfer';
export type { LocalFile, StoredFile } from './types';
export { discardLocalFile, uploadFile } from './upload';
