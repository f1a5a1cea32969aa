/* eslint-disable @typescript-eslint/no-require-imports -- Expo's list of assets lacks WOFF2 */
const FONT_FILES = {
  Inter400: require('../../assets/fonts/inter-400.woff2'),
  Inter500: require('../../assets/fonts/inter-500.woff2'),
  Inter600: require('../../assets/fonts/inter-600.woff2'),
  Inter700: require('../../assets/fonts/inter-700.woff2'),
  Icons: require('../../assets/fonts/icons.woff2'),
};

/** A browser redraws text when its font arrives, so nothing waits for these. */
export async function loadFonts() {
  for (const [family, url] of Object.entries(FONT_FILES)) {
    const face = new FontFace(family, `url("${url}")`);
    document.fonts.add(face);
    face.load().catch(() => {});
  }
}
