/** Metro turns this into an asset number on a phone, and into a URL in a browser. */
export const loopFile: number | string = require('../../../assets/sounds/timer_loop.wav');
