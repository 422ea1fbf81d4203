import { RealmProvider, useRealm } from '@realm/react';
import { useMemo, type ReactNode } from 'react';
import {
  createRealmStores,
  REALM_CONFIGURATION,
  type RealmStores,
} from './realmStores';

interface RealmRootProps {
  children(stores: RealmStores): ReactNode;
}

function RealmStoresConsumer({ children }: RealmRootProps) {
  const realm = useRealm();
  const stores = useMemo(() => createRealmStores(realm), [realm]);
  return children(stores);
}

/** Opens the database and passes the stores that are built on it to `children`. */
export function RealmRoot({ children }: RealmRootProps) {
  return (
    // Android unmounts the root when it destroys the activity, while a request can still write its result.
    <RealmProvider {...REALM_CONFIGURATION} closeOnUnmount={false}>
      <RealmStoresConsumer>{children}</RealmStoresConsumer>
    </RealmProvider>
  );
}
