import { Camera } from 'expo-camera';

export async function cameraAllowed() {
  const permissions = await Promise.all([Camera.getCameraPermissionsAsync(), Camera.getMicrophonePermissionsAsync()]);
  return permissions.every(({ granted }) => granted);
}

/** Asks for the camera, then the microphone, and says whether both were given. */
export async function askForCamera() {
  if (!(await Camera.requestCameraPermissionsAsync()).granted) return false;
  return (await Camera.requestMicrophonePermissionsAsync()).granted;
}
