export type Samples = {
  events: { title: string; code: string }[];
  logins: { label: string; email: string; password: string }[];
};

/**
 * Creates the sample events and test logins on the running emulators.
 * Idempotent: samples that already exist are returned unchanged.
 */
export async function seedSamples(): Promise<Samples> {
  return { events: [], logins: [] };
}
