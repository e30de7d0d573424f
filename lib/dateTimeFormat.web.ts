// Browsers implement Intl.DateTimeFormat fully, so the web bundle omits the
// polyfill.
export {};
