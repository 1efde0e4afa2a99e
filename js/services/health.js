/** Copies daily values from the phone's health store into the journal, on every opening while it is on. */
export function createHealth({device, journal, settings, opened}) {
  const isOn = () => settings.get().healthOn;

  async function update() {
    const {copyHealthValues} = await import('./healthValues');
    return copyHealthValues({store: device.healthStore, journal, isOn});
  }
  opened.subscribe(async () => {
    if (!isOn()) return;
    // The permission can be taken back in the phone's settings at any time.
    if (await device.healthStore.isAllowed()) await update();
    else await settings.set({healthOn: false, healthLost: true});
  });

  return {
    /** Stays off with 'denied', 'unavailable' or 'needsPhone'. Otherwise gives 'on', 'nothingFound' or 'notRead'. */
    async turnOn() {
      const answer = await device.healthStore.request();
      if (answer !== 'granted') return answer;
      await settings.set({healthOn: true, healthLost: false});
      return update().then(
        found => (found ? 'on' : 'nothingFound'),
        () => 'notRead',
      );
    },
    turnOff: () => settings.set({healthOn: false}),
  };
}
