export async function cameraAllowed() {
  const permissions = await Promise.all(['camera', 'microphone'].map((name) => navigator.permissions.query({ name })));
  return permissions.every(({ state }) => state === 'granted');
}

/** A browser asks when the camera is opened, and the viewfinder reports a refusal. */
export const askForCamera = async () => true;
