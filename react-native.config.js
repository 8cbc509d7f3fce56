module.exports = {
  project: {
    android: { packageName: 'com.wasteops.app' },
    ios: { automaticPodsInstallation: true },
  },
};
