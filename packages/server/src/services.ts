import type { Database } from './database/schema';
import type { IdentityProviders } from './identity/providers';

export interface Services {
  database: Database;
  providers: IdentityProviders;
}
