import { getRandomValues } from 'expo-crypto';

// Hermes has no Web Crypto, and the ics package calls `crypto.getRandomValues` for every entry.
if (typeof crypto === 'undefined')
  Object.assign(globalThis, { crypto: { getRandomValues } });
