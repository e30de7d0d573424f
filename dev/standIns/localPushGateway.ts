export const localPushGateway = null;
