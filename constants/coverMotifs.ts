/** SVG paths in relative commands, so prefixing "M x y" positions one. */
export const COVER_MOTIFS = {
  dot: 'm-2 0a2 2 0 1 0 4 0a2 2 0 1 0-4 0z',
  bulb: 'm-5 0a5 5 0 1 0 10 0a5 5 0 1 0-10 0z',
  halo: 'm-10 0a10 10 0 1 0 20 0a10 10 0 1 0-20 0z',
  plate:
    'm-13 0a13 13 0 1 0 26 0a13 13 0 1 0-26 0zm6 0a7 7 0 1 0 14 0a7 7 0 1 0-14 0z',
  bubbles:
    'm-10 4a6 6 0 1 0 12 0a6 6 0 1 0-12 0zm14-12a3 3 0 1 0 6 0a3 3 0 1 0-6 0z',
  sparkle: 'm0-7q1 6 7 7q-6 1-7 7q-1-6-7-7q6-1 7-7z',
  star: 'm0-8l2.4 5 5.4.7-4 3.8 1 5.4-4.8-2.6-4.8 2.6 1-5.4-4-3.8 5.4-.7z',
  heart: 'm0 7c-15-9-6-19 0-11c6-8 15 2 0 11z',
  gem: 'l6 9-6 9-6-9z',
  diamond: 'm0-26l17.5 26-17.5 26-17.5-26z',
  leafLeft: 'q-14-2-16 12q14 2 16-12z',
  leafRight: 'q14-2 16 12q-14 2-16-12z',
  flower: 'c-13-15 13-15 0 0c15-13 15 13 0 0c13 15-13 15 0 0c-15 13-15-13 0 0z',
  wave: 'm-15 0q5-7 10 0t10 0t10 0',
  cloud: 'm-16 8a7 7 0 0 1 0-14a11 11 0 0 1 21-3a8.5 8.5 0 1 1 4 17z',
  paperPlane: 'm-12 0l25-10-8 22-5-8 8-10-12 9z',
  flightPath: 'c30 0 40-26 70-26s40 26 70 26',
  string: 'q70 56 140 0',
  shortString: 'q35 44 70 0',
  shortCord: 'v22',
  longCord: 'v44',
  flag: 'm-11 0h22l-11 25z',
  flagLeft: 'm-10-4l21 8-19 19z',
  flagRight: 'm10-4l-21 8 19 19z',
  scallop: 'h35v24a17.5 17.5 0 0 1-35 0z',
  lantern: 'm-4 0h8v3c14 4 14 20 0 24v3h-8v-3c-14-4-14-20 0-24z',
  lanternRibs: 'm-2 4q-8 11 0 22m4 0q8-11 0-22',
  streamer: 'q10 7 0 14t0 14t0 14',
  confetti: 'm-5-1l8-5 3 5-8 5z',
  balloon: 'm0 6c-15-8-8-21 0-21s15 13 0 21q-3 5 1 10',
  slice: 'm-10-8q10-6 20 0l-10 20zm2 4q8-4 16 0',
} as const;

export type CoverMotif = keyof typeof COVER_MOTIFS;
