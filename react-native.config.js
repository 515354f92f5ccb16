const path = require('node:path');

module.exports = {
  project: {
    ios: { automaticPodsInstallation: true },
  },
  dependencies: {
    'tunefinch-audio-engine': { root: path.join(__dirname, 'modules/audio-engine') },
  },
};
