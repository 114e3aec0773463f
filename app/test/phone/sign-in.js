import { emitterMethods } from './emitter';

export const nativeError = code => Object.assign(new Error(`Native error ${code}`), { code });

/** RNAppleAuthModule, which is linked only on iOS, and RNGoogleSignin. */
export function fakeSignIn(isIos) {
  const googleCancelledCode = isIos ? '-5' : '12501';
  const apple = {
    ...emitterMethods,
    isSupported: true,
    performRequest: jest.fn(async () => ({
      user: '001234.abc',
      identityToken: 'apple-identity-token',
      authorizationCode: 'apple-code',
      nonce: 'raw-nonce',
      email: null,
    })),
  };
  const google = {
    getConstants: () => ({ SIGN_IN_CANCELLED: googleCancelledCode }),
    configure: jest.fn(async () => {}),
    playServicesAvailable: async () => true,
    signOut: async () => null,
    signIn: jest.fn(async () => ({ idToken: 'google-identity-token', serverAuthCode: null })),
  };
  return {
    apple,
    google,
    googleCancelledCode,
    modules: { RNGoogleSignin: google, ...(isIos && { RNAppleAuthModule: apple }) },
  };
}
