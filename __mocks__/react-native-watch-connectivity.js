const listeners = new Set();

exports.watchEvents = {
  addListener(_event, listener) {
    listeners.add(listener);
    return () => listeners.delete(listener);
  },
};

/** Sends as the watch does, and gives the phone's reply. The library adds an `id` of its own. */
exports.sendFromWatch = (message) => {
  let reply;
  listeners.forEach((listener) => listener({ ...message, id: 'id' }, (value) => (reply = value)));
  return reply;
};
