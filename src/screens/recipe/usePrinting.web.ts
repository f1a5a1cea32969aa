import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { app } from '@/application/app';
import type { Recipe } from '@/domain/recipe';
import { fonts } from '@/theme';
import { recipeCopy, type Block } from './recipeCopy';

const STYLE = `
  #printed { display: none; font: 10.5pt/1.4 ${fonts.regular}; color: black }
  #printed :is(h1, h2, h3, b) { font-family: ${fonts.bold}; font-weight: normal }
  #printed :is(h2, h3) { margin: 1em 0 0.3em; break-after: avoid }
  #printed h1 { margin: 0 }
  #printed h3 { border-bottom: 1px solid }
  #printed p { margin: 0.5em 0; break-inside: avoid }
  #printed div { display: list-item; margin-left: 1.2em }
  @media print {
    @page { margin: 18mm }
    html, body { height: auto; overflow: visible; color-scheme: light; background: none }
    body > :not(#printed) { display: none !important }
    #printed { display: block }
  }`;

const TAGS = { title: 'h1', heading: 'h2', subheading: 'h3', paragraph: 'p', item: 'div' };

function element(tag: string, ...children: (Node | string)[]) {
  const made = document.createElement(tag);
  made.append(...children);
  return made;
}

const elementOf = ({ kind, spans }: Block) =>
  element(TAGS[kind], ...spans.map((span) => (span.kind ? element('b', span.text) : span.text)));

/** The app is one screen high, so the browser is given a plain copy of the recipe to print instead. */
function printInPlaceOfApp(recipe: Recipe) {
  const sheet = Object.assign(element('article'), { id: 'printed' });
  const write = () =>
    sheet.replaceChildren(
      element('style', STYLE),
      ...recipeCopy(recipe, app.saved.getState()).map(elementOf),
    );
  // Browsers differ in which of these comes before the pages are laid out.
  const medium = matchMedia('print');
  medium.addEventListener('change', write);
  addEventListener('beforeprint', write);
  document.body.append(sheet);
  return () => {
    medium.removeEventListener('change', write);
    removeEventListener('beforeprint', write);
    sheet.remove();
  };
}

export function usePrinting(recipe: Recipe) {
  useFocusEffect(useCallback(() => printInPlaceOfApp(recipe), [recipe]));
}
