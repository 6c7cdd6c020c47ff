export const permissions = {
  openSettings: 'Open settings',
  settings: 'Settings',
  notNow: 'Not now',
  camera: {
    title: 'Allow the camera',
    why: 'Meanwhile uses the camera only when you take a photo, record a clip or join a video call. You can allow it in your phone’s settings.',
    off: 'Camera access is off.',
  },
  microphone: {
    title: 'Allow the microphone',
    why: 'Meanwhile uses the microphone only while you record or are in a call. You can allow it in your phone’s settings.',
    off: 'Microphone access is off.',
  },
  photos: {
    title: 'Allow your photos',
    why: 'Meanwhile uses only the photos and videos that you pick. You can allow it in your phone’s settings.',
    off: 'Photo access is off.',
  },
  location: {
    title: 'Allow your location',
    why: 'Meanwhile looks up where you are only when you choose to share it. You can allow it in your phone’s settings.',
    off: 'Location access is off.',
  },
};
