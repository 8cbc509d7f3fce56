module.exports = {
  project: {
    android: { packageName: 'com.wasteops.app' },
    // Pods need GOOGLE_MAPS_KEY, so they are installed by hand.
    ios: { automaticPodsInstallation: false },
  },
};
