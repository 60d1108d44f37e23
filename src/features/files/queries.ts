import { queryOptions } from '@tanstack/react-query';

import { callApi } from '@/services/api';

export function createFileQuery(fileId: string) {
  return queryOptions({
    queryKey: ['files', fileId],
    queryFn: () => callApi((api) => api.GET('/files/{fileId}', { params: { path: { fileId } } })),
    staleTime: Infinity,
  });
}
