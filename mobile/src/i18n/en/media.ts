export const media = {
  image: 'Photo',
  video: 'Video',
  play: 'Play',
  pause: 'Pause',
  position: 'Position in the video',
  elapsed: '{{position}} / {{duration}}',
  zoomIn: 'Zoom in',
  zoomOut: 'Zoom out',
  failed: {
    image: 'Check your connection to see this photo.',
    video: 'This video couldn’t be played.',
  },
  kilobytes: '{{amount, number}} KB',
  megabytes: '{{amount, number}} MB',
};
