const path = require('node:path');
const {iCloudSync} = require('./app.json');

module.exports = {
  dependencies: {
    // HealthKit's pod depends on this one, and autolinking finds only what package.json names.
    '@react-native-healthkit/core': {root: path.join(__dirname, 'node_modules/@react-native-healthkit/core')},
    // Its Android side is a client for Google Drive. Android syncs through a folder instead.
    'react-native-cloud-storage': {platforms: {android: null, ...(iCloudSync ? {} : {ios: null})}},
  },
};
