// Naming what is used leaves session replay and the rest of the library out of the build.
export { captureException, init, setTag, startInactiveSpan, startNewTrace } from '@sentry/react';
