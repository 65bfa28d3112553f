/** `healthStore.samples` maps each trip id to its sample. Set `current` and `answer` to change the access. */
export function healthTestPorts() {
  const samples = new Map();
  const healthStore = {
    name: 'Test Health',
    samples,
    current: 'granted',
    answer: 'granted',
    access: async () => healthStore.current,
    requestAccess: async () => void (healthStore.current = healthStore.answer),
    openSettings: async () => undefined,
    async write(sample) {
      samples.set(sample.tripId, sample);
      return sample.tripId;
    },
    remove: async ({ tripId }) => void samples.delete(tripId),
  };
  return { healthStore };
}
