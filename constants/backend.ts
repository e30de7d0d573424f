/** The region in which every Cloud Function is deployed and called. */
export const FUNCTIONS_REGION = 'europe-west1';
