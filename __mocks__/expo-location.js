const { AppState, Platform } = require('react-native');

const { fakePhone } = require('../__integration__/support/fakePhone');

function permission() {
  const isApproximate = fakePhone.location === 'approximate';
  const details =
    Platform.OS === 'ios'
      ? { ios: { accuracy: isApproximate ? 'reduced' : 'full' } }
      : { android: { accuracy: isApproximate ? 'coarse' : 'fine' } };
  return { status: isApproximate ? 'granted' : fakePhone.location, ...details };
}

function checkAccess() {
  if (permission().status !== 'granted') throw new Error('Location permission is required');
  if (!fakePhone.isLocationOn) throw new Error('Location services are disabled');
}

module.exports = {
  Accuracy: { BestForNavigation: 6 },
  ActivityType: { OtherNavigation: 4 },

  getForegroundPermissionsAsync: async () => permission(),
  async requestForegroundPermissionsAsync() {
    if (fakePhone.location === 'undetermined') fakePhone.location = fakePhone.answers.location;
    return permission();
  },
  hasServicesEnabledAsync: async () => fakePhone.isLocationOn,

  async watchPositionAsync(_options, onFix, onError) {
    checkAccess();
    const { watchers } = fakePhone;
    const watcher = { onFix, onError };
    watchers.add(watcher);
    return { remove: () => watchers.delete(watcher) };
  },

  async startLocationUpdatesAsync(_name, options) {
    checkAccess();
    if (AppState.currentState === 'background') throw new Error('Not in the foreground');
    fakePhone.taskOptions = options;
    fakePhone.taskStarts++;
  },
  hasStartedLocationUpdatesAsync: async () => fakePhone.taskOptions !== null,
  async stopLocationUpdatesAsync() {
    fakePhone.taskOptions = null;
  },
};
