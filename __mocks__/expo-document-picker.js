const { fakePhone } = require('../__integration__/support/fakePhone');

module.exports = {
  async getDocumentAsync() {
    const uri = fakePhone.pickedUri;
    return uri ? { canceled: false, assets: [{ uri }] } : { canceled: true, assets: null };
  },
};
