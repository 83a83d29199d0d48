// ActivityKit as the library shows it. `fakeActivities.log` holds each call, in order.
const fakeActivities = { log: [], running: new Set(), mayStart: true };

const note = (call, content) => fakeActivities.log.push({ call, content, at: Date.now() });

function createLiveActivity() {
  return {
    start(content) {
      if (!fakeActivities.mayStart) throw new Error('Target is not foreground');
      const activity = {
        update: async (next) => note('update', next),
        end: async () => fakeActivities.running.delete(activity) && note('end'),
      };
      fakeActivities.running.add(activity);
      note('start', content);
      return activity;
    },
    getInstances: () => [...fakeActivities.running],
  };
}

module.exports = { createLiveActivity, fakeActivities };
