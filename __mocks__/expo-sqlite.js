const { fakeStorage } = require('../__integration__/support/fakeStorage');

module.exports = { openDatabaseAsync: fakeStorage.open };
