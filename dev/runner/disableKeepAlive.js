// Preloaded into the Firebase CLI. With --inspect-functions, the CLI sends the
// function name to its worker over IPC and the request over HTTP. On a reused
// connection the request can arrive first and run the previous function; a new
// connection is read one event loop iteration later, after the IPC message.
const http = require('node:http');

http.globalAgent = new http.Agent({ keepAlive: false });
