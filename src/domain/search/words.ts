/** Accents, apostrophes and the invisible marks that come with pasted text. */
const IGNORED = /[\u0300-\u036f'`‘’\u00ad\u200b-\u200f\u2060\ufe0f]/g;
const LIST_MARKS = /[,;&+/、]/g;
const SPACE_OR_PUNCTUATION = /[\s!-/:-@[-`{-¿\u2010-\u2027。]+/;

const listed = (words: string) => words.split(/\s+/);

export const LISTING = listed('and n or');
export const JOINING = [...LISTING, ...listed('with w using but in on for')];

const SMALL_TALK = `a an the of to at up all how what that is are i im ive my me some any more too
  just only can do has have got ran want like eat use make made cook contain contains containing
  please pls something anything everything idea ideas recipe recipes dish dishes meal meals food
  product products style son daughter child kid kids wife husband partner friend guest guests he she
  we they who`;
const DESCRIBING = `best good perfect classic creamy homemade ready added fresh leftover leftovers
  spare old cooked raw frozen ripe stale organic large big small chopped diced sliced grated
  shredded peeled melted boneless skinless`;
const AMOUNTS = 'one two three four six slice slices tin jar g kg ml oz lb tsp tbsp';

export const SKIPPED = [SMALL_TALK, DESCRIBING, AMOUNTS].flatMap(listed);

/** These tell some foods apart, as in "smoked paprika", and only describe others. */
export const QUALIFIERS = listed(`tinned canned dried smoked ground minced crushed toasted roast
  roasted mashed salted unsalted whole plain baby medium long cold`);

/** After a food these name one product: "garlic powder" is not garlic and chilli powder. */
export const PRODUCTS = listed('sauce oil powder juice flour seed seeds vinegar stock broth syrup');

/** One food each, though both words are foods that a cook might list side by side. */
export const COMPOUNDS =
  /^(?:cream cheese|(?:soya?|rice) milk|garlic (?:bread|butter)|(?:garlic|celery|onion) salt|salad cream)$/;

/** Plurals that are another food than their singular. */
export const OWN_PLURALS = listed('peppers greens');

/** "ı" and "œ" have no accent to strip, so they are mapped by hand. */
export const plain = (text: string) =>
  text.normalize('NFKD').toLowerCase().replace(IGNORED, '').replace(/ı/g, 'i').replace(/œ/g, 'oe');

export const split = (plainText: string) =>
  plainText.replace(LIST_MARKS, ' and ').split(SPACE_OR_PUNCTUATION).filter(Boolean);

export const isSearchable = (word: string) =>
  !JOINING.includes(word) && !SKIPPED.includes(word) && !/^\d+(?:k?g|ml|oz|lb)?$/.test(word);

export const wordsOf = (name: string) => split(plain(name)).filter(isSearchable);

/** What a singular and its plural share: "berri", "tomato", "quich". */
export const stemOf = (word: string) =>
  word.length > 3 ? word.replace(/e?s$|e$/, '').replace(/y$/, 'i') : word;

/** "Fry" and "frying" also mean "fried". */
export const participlesOf = (word: string) =>
  /(?:ing|y)$/.test(word) ? [`${word.replace(/ing$/, '').replace(/y$/, 'i')}ed`] : [];

/** The word with each letter doubled, and with each pair of neighbouring letters changed round. */
export const typoVariantsOf = (word: string) =>
  word
    .split('')
    .flatMap((letter, at) => [
      word.slice(0, at) + letter + word.slice(at),
      word.slice(0, at) + word.charAt(at + 1) + letter + word.slice(at + 2),
    ]);
