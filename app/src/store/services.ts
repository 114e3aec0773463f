import { createContext, use } from 'react';

import type { Database } from '@expiry/database';
import type { SyncService } from '@expiry/sync';

export interface Services {
  database: Database;
  sync: SyncService;
}

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  const services = use(ServicesContext);
  if (!services) throw new Error('The app has not started yet');
  return services;
}
