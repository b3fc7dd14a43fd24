const common = {
  back: 'Back',
  close: 'Close',
  dismiss: 'Dismiss',
  cancel: 'Cancel',
  done: 'Done',
  retry: 'Try again',
  loading: 'Loading',
  language: 'Language',
  openSettings: 'Open settings',
  offline: 'Offline',
  offlineNotice: 'You are offline. What you see may be out of date.',
  needsConnection: 'This needs a connection.',
  notLoaded: 'This didn’t load',
  failure: {
    unreachable: 'Can’t reach Hvilina. Check your connection and try again.',
    timeout: 'The server took too long to answer. Try again.',
    no_position: 'Can’t find where you are. Check that location is on, step into the open and try again.',
    unknown: 'Something went wrong. Try again.',
  },
  photo: {
    add: '%{label}: add a photo',
    replace: '%{label}: photo sent. Replace it',
    sending: '%{label}: sending the photo',
    resend: '%{label}: send again',
    notSent: 'Not sent. Tap to retry',
    another: 'Use another photo',
    take: 'Take the photo',
    noCamera: 'The camera is off for Hvilina',
    allowCamera: 'Allow the camera in settings to take this photo.',
  },
} as const

export default common
