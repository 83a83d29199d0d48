const { fakePhone } = require('../__integration__/support/fakePhone');

module.exports = {
  defineTask(_name, task) {
    fakePhone.task = task;
  },
};
