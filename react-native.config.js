const path = require('node:path');

module.exports = {
  dependencies: {
    'tunefinch-audio-engine': { root: path.join(__dirname, 'modules/audio-engine') },
  },
};
