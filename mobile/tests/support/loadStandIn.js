// Node itself loads this, once for each worker and outside jest's sandbox, where the phone's polyfills cannot reach the server.
module.exports = import('tsx/esm/api').then(({ tsImport }) =>
  tsImport('@ymd/backend/testing/server', module.filename),
);
