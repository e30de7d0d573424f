export const panelPayments = {};
