import { useEffect, useState } from 'react';
import { useErrorBoundary } from 'react-error-boundary';

interface Disposable {
  dispose(): void;
}

/**
 * Creates a resource on mount and disposes of it on unmount. Returns null until it is ready, and
 * passes a failure to the nearest error boundary. `createResource` must be stable.
 */
export function useAsyncResource<Resource extends Disposable>(
  createResource: () => Promise<Resource>,
): Resource | null {
  const { showBoundary } = useErrorBoundary();
  const [resource, setResource] = useState<Resource | null>(null);

  useEffect(() => {
    let isMounted = true;
    let createdResource: Resource | undefined;
    createResource().then((result) => {
      if (!isMounted) return result.dispose();
      createdResource = result;
      setResource(result);
    }, showBoundary);
    return () => {
      isMounted = false;
      createdResource?.dispose();
    };
  }, [createResource, showBoundary]);

  return resource;
}
