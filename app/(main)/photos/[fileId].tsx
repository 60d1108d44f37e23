export { PhotoViewerScreen as default } from '@/features/files';
