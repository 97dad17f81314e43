// The scanner's ML Kit has no build for simulators on Apple silicon, and they have no camera to scan with.
const forSimulator = { 'react-native-vision-camera-barcode-scanner': { platforms: { ios: null } } };

module.exports = { dependencies: process.env.IOS_SIMULATOR === '1' ? forSimulator : {} };
