export const exposureWarnings = {
  underexposed: {
    title: 'Underexposed by %{ev} EV',
    recoverable: 'Shoot raw and lift it in editing.',
    severe: 'Too dark to rescue in editing. Add light, or give up some sharpness.',
    stars: 'Stack several frames, or use a wider, faster lens.',
  },
  overexposed: {
    title: 'Overexposed by %{ev} EV',
    withFilter: 'An ND filter fixes it: %{stops}-stop (%{filter}).',
    withoutFilter: 'Highlights will burn out.',
  },
  tripod: { title: 'Needs a tripod', message: 'By hand, anything longer than %{limit} shows shake.' },
  panning: {
    title: 'Hard to hold steady',
    message:
      'By hand, anything longer than %{limit} can show shake. Pan in bursts, or use a monopod or tripod.',
  },
  motionBlur: { title: 'The subject may blur', message: 'It needs %{limit} or faster to be sharp.' },
  starTrails: { title: 'Stars will trail', message: 'They stay points for up to %{limit}.' },
  clippedHighlights: {
    title: 'Highlights are clipped',
    message: 'The brightest parts of your photo hold no detail.',
  },
};

export const exposureRemedies = {
  tripod: 'Use a tripod',
  automatic: 'Back to automatic',
  shutterS: 'Use %{value}',
  aperture: 'Use %{value}',
  iso: 'Use ISO %{value}',
  zoomOut: 'Zoom out to %{focalMm} mm',
  filter: 'Fit a %{stops}-stop ND',
  ownedFilter: 'Fit your %{stops}-stop ND',
  removeFilter: 'Remove the ND filter',
  moonBrightness: 'Expose for the Moon',
  protectHighlights: 'Protect the highlights',
};

export const exposureTips = {
  genericGear: {
    bodyAndLens: 'Worked out for a generic full-frame camera and lens.',
    body: 'Worked out for a generic full-frame camera.',
    lens: 'Worked out for a generic lens.',
    incompleteLens: 'Your lens lacks its focal length or aperture, so typical values stand in.',
  },
  hyperfocal:
    'Focus at %{distance}, the hyperfocal distance. Everything from %{nearLimit} to infinity is sharp.',
  pinpointStars: 'For pinpoint stars at full size, stay within %{shutter} (the NPF rule).',
  portraitFocalLength: {
    ideal: '%{focalMm} mm gives the classic portrait view on your sensor.',
    nearest: '%{focalMm} mm is the nearest your lens comes to the classic portrait view, %{idealMm} mm.',
  },
  depthOfField: {
    single: 'Head and shoulders from %{distance}: about %{depth} is in focus.',
    group: 'A group from %{distance}: about %{depth} is in focus. Focus on the front row.',
  },
  flicker: 'Lamps can flicker at this speed. Turn on anti-flicker and use the mechanical shutter.',
  tripod: {
    selfTimer: 'Use the 2 s timer or a remote, and turn stabilisation off.',
    moon: 'A tripod makes the Moon far easier to frame and focus.',
    lowerIso: 'A tripod would bring the ISO down for a cleaner picture.',
  },
  inBodyStabilisation: {
    still: 'Your camera’s own stabiliser is not counted here. It may give you two or three stops more.',
    moving: 'Your camera’s own stabiliser steadies your hands, but it cannot freeze the subject.',
  },
  lightDirection: {
    front: 'Front light gives full colour and little depth. A step to the side adds shape.',
    side: 'Side light shows texture. Expose for the lit side.',
    back: 'Fit the lens hood against flare.',
  },
  bracketing: 'The sky is far brighter than the ground. Bracket three frames, 2 EV apart.',
  weather: {
    rain: '%{percent}% chance of rain or snow: pack a cover and a lens cloth.',
    cloud: '%{percent}% cloud at the moment: it may hide the sky.',
    fog: 'Fog fools the meter into grey. Check the histogram and lift if needed.',
    wind: 'A wind of %{speed} can shake a tripod. Keep it low and take off the strap.',
    frost: 'Batteries fade in frost. Keep a spare in a warm pocket.',
  },
};

export const moonNotes = {
  noDarkness: {
    title: 'No full darkness tonight',
    message: 'The sun stays too close to the horizon, so faint stars will not show.',
  },
  faint: {
    title: 'Tonight the Moon is only %{percent}% lit',
    message: 'The sky is dark from %{start} until %{end}.',
  },
  belowHorizon: {
    title: 'Tonight the Moon stays down',
    message: 'The sky is dark from %{start} until %{end}.',
  },
  untilMoonset: {
    title: 'Tonight the Moon sets at %{start}',
    message: 'The sky is darkest from then until %{end}.',
  },
  fromMoonrise: {
    title: 'Tonight the Moon rises at %{end}',
    message: 'The sky is darkest from %{start} until then.',
  },
  throughout: {
    title: 'Tonight the Moon stays up, %{percent}% lit',
    message: 'It will wash out faint stars. Choose Moonlit land as the light to expose for it.',
  },
};
