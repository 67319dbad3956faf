export const photos = {
  camera: 'Take photo',
  library: 'Choose photo',
  remove: 'Remove photo',
  denied:
    'This app is not allowed to use the camera. You can allow it in Settings, choose from the library, or go without a photo.',
  unreadable: 'That file could not be read as a photo. Try another.',
  lost: 'The app was closed before the photo arrived. Take the photo again.',
  of: 'Photo of {{name}}',
  notSent: 'Photo not sent yet',
  retry: 'Retry upload',
  removing: 'Remove the photo of {{name}}',
  openSettings: 'Open Settings',
} as const;
