import { appleAuth } from '@invertase/react-native-apple-authentication';
import { GoogleSignin, isErrorWithCode } from '@react-native-google-signin/google-signin';
import { Platform } from 'react-native';

import type { Credentials } from '@expiry/core';

import buildSettings from '../../build-settings.json';
import type * as LocalSignIn from './local-sign-in';
import type { SignInProvider } from './types';

export type { SignInProvider };

async function signInWithApple(): Promise<Credentials | null> {
  try {
    // The library makes up the nonce, sends Apple its hash and returns the raw one.
    const { identityToken, nonce, authorizationCode } = await appleAuth.performRequest({
      requestedOperation: appleAuth.Operation.LOGIN,
    });
    if (!identityToken) throw new Error('Apple returned no identity token');
    return { token: identityToken, nonce, authorizationCode: authorizationCode ?? undefined };
  } catch (error) {
    if (isErrorWithCode(error) && error.code === appleAuth.Error.CANCELED) return null;
    throw error;
  }
}

async function signInWithGoogle(): Promise<Credentials | null> {
  const { googleWebClientId: webClientId, googleIosClientId: iosClientId } = buildSettings;
  if (!webClientId || (Platform.OS === 'ios' && !iosClientId)) {
    throw new Error('build-settings.json lacks a Google client id');
  }
  GoogleSignin.configure({ webClientId, iosClientId });
  await GoogleSignin.hasPlayServices({ showPlayServicesUpdateDialog: true });
  // Android would otherwise reuse the last account without offering a choice.
  await GoogleSignin.signOut();
  const response = await GoogleSignin.signIn();
  if (response.type === 'cancelled') return null;
  if (!response.data.idToken) throw new Error('Google returned no identity token');
  return { token: response.data.idToken };
}

export function signInProviders(): SignInProvider[] {
  const apple: SignInProvider = { provider: 'apple', signIn: signInWithApple };
  const google: SignInProvider = { provider: 'google', signIn: signInWithGoogle };
  const providers = Platform.OS === 'ios' ? [apple, google] : [google];
  if (__DEV__ && buildSettings.localSignIn) {
    // Metro drops this branch, and with it the module, from a release bundle; an import would stay.
    // eslint-disable-next-line @typescript-eslint/no-require-imports
    const { localSignIn } = require('./local-sign-in') as typeof LocalSignIn;
    return providers.map(({ provider }) => localSignIn(provider));
  }
  return providers;
}
