const { fakePhone } = require('../__integration__/support/fakePhone');

const sensor = (name) => ({
  setUpdateInterval() {},
  addListener(listener) {
    const listeners = fakePhone[name];
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  },
});

module.exports = {
  Accelerometer: sensor('accelerometer'),
  Gyroscope: sensor('gyroscope'),
  DeviceMotion: {
    getPermissionsAsync: async () => ({ status: fakePhone.motion }),
    async requestPermissionsAsync() {
      if (fakePhone.motion === 'undetermined') fakePhone.motion = fakePhone.answers.motion;
      return { status: fakePhone.motion };
    },
  },
};
