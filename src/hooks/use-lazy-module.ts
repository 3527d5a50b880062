import { useQuery, type UseQueryResult } from '@tanstack/react-query';

/** Loads a module once. After a failure, the next caller to mount tries again. */
export function useLazyModule<Module>(
  moduleName: string,
  loadModule: () => Promise<Module>,
): UseQueryResult<Module> {
  return useQuery({
    queryKey: ['module', moduleName],
    queryFn: loadModule,
    gcTime: Infinity,
    structuralSharing: false,
  });
}
