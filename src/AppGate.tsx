import type {ReactNode} from 'react';

import {QueryContent} from '@components/templates/QueryContent';
import {useOpenDatabaseQuery} from '@store/endpoints/storageEndpoints';

/** Renders `children` once the database is open. */
export function AppGate({children}: {children: ReactNode}) {
  return <QueryContent query={useOpenDatabaseQuery()}>{() => children}</QueryContent>;
}
