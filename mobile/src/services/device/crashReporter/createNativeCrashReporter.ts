import type { CrashReporter } from './CrashReporter';

/** Drops every other property: a library's error can carry a request's headers and body. */
function sanitizeError(error: unknown): Error {
  if (!(error instanceof Error)) return new Error(`Thrown value of type=${typeof error}`);
  return Object.assign(new Error(error.message), { name: error.name, stack: error.stack });
}

/** A build without the google-services files links no Firebase module, and importing it there would throw. */
export function createNativeCrashReporter(isFirebaseLinked: boolean): CrashReporter {
  if (!isFirebaseLinked) {
    return { setUserId: () => undefined, reportError: (error) => console.error(sanitizeError(error)) };
  }

  // eslint-disable-next-line @typescript-eslint/no-require-imports -- must load only when it is linked.
  const firebase: typeof import('@react-native-firebase/crashlytics') = require('@react-native-firebase/crashlytics');
  const crashlytics = firebase.getCrashlytics();
  return {
    setUserId: (userId) => void firebase.setUserId(crashlytics, userId ?? ''),
    reportError: (error) => firebase.recordError(crashlytics, sanitizeError(error)),
  };
}
