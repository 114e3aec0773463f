import { PROVIDERS } from '@expiry/core';

import { localSignIn } from './local-sign-in';
import type { SignInProvider } from './types';

export type { SignInProvider };

export function signInProviders(): SignInProvider[] {
  return PROVIDERS.map(localSignIn);
}
