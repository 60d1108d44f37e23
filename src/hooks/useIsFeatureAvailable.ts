import { useQuery } from '@tanstack/react-query';

import { callApi, type Schemas } from '@/services/api';
import { persistedQueryOptions } from '@/services/queryClient';

/** Reports whether the server has a gateway for `feature`. Assumes so until the server answers. */
export function useIsFeatureAvailable(feature: keyof Schemas['FeatureAvailability']): boolean {
  const { data } = useQuery({
    queryKey: ['config'],
    queryFn: () => callApi((api) => api.GET('/config')),
    ...persistedQueryOptions,
  });
  return data?.features[feature] ?? true;
}
