import { FONT_FILES } from './fontFiles';

/** A browser redraws text when its font arrives, so nothing waits for these. */
export async function loadFonts() {
  for (const [family, url] of Object.entries(FONT_FILES)) {
    const face = new FontFace(family, `url("${url}")`);
    document.fonts.add(face);
    face.load().catch(() => {});
  }
}
