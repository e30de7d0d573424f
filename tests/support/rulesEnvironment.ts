import { readFileSync } from 'node:fs';
import { initializeTestEnvironment } from '@firebase/rules-unit-testing';
import { setLogLevel } from 'firebase/firestore';

/** Loads firestore.rules into the emulator for `projectId`. */
export function startRulesEnvironment(projectId) {
  // The SDK logs every denial.
  setLogLevel('silent');
  return initializeTestEnvironment({
    projectId,
    firestore: { rules: readFileSync('firestore.rules', 'utf8') },
  });
}

/** Resolves to whether the rules allowed `request`. Any other failure is rethrown. */
export function isAllowed(request) {
  return request.then(
    () => true,
    (error) =>
      error.code === 'permission-denied' ? false : Promise.reject(error),
  );
}
