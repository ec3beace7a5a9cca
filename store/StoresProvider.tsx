import { createContext, use, useEffect, useState, type PropsWithChildren } from 'react';
import { createDeviceDependencies } from './deviceDependencies';
import { openStores, type Stores } from './openStores';

const StoresContext = createContext<Stores | null>(null);

/** Shows its children once the device's data has been read. */
export function StoresProvider({ children }: PropsWithChildren) {
  const [launch, setLaunch] = useState<{ stores?: Stores; error?: unknown }>({});

  useEffect(() => {
    const opening = openStores(createDeviceDependencies()).then<typeof launch, typeof launch>(
      (stores) => ({ stores }),
      (error) => ({ error }),
    );
    void opening.then(setLaunch);
    return () => void opening.then(({ stores }) => stores?.close());
  }, []);

  if (launch.error) throw launch.error;
  return launch.stores && <StoresContext value={launch.stores}>{children}</StoresContext>;
}

/** The stores, for their actions. What they hold is read through the hooks beside this file. */
export function useStores(): Stores {
  const stores = use(StoresContext);
  if (!stores) throw new Error('useStores needs a StoresProvider');
  return stores;
}
