import { jest } from '@jest/globals';
import { killApp, startApp } from './app';
import { newPhone } from './phone';

const TAPPABLE = /^(button|tab|radio|checkbox|switch|link)$/;
const BETWEEN_TAPS_MS = 1000;

const escaped = (words) => words.replace(/[$()*+.?[\\\]^{|}]/g, '\\$&');
/** A string matches a name's first whole words. */
const named = (name) => (typeof name === 'string' ? new RegExp(`^${escaped(name)}(?!\\w)`) : name);

const textOf = (node) => (typeof node === 'string' ? node : node.children.map(textOf).join(''));

/** An amount in bold is a text inside its sentence's text. */
function outermostText(node) {
  let outermost = node;
  for (let above = node.parent; above; above = above.parent) {
    if (above.type === 'Text') outermost = above;
  }
  return outermost;
}

const touchAt = ({ x, y }) => ({
  timeStamp: performance.now(),
  persist() {},
  currentTarget: { measure() {} },
  nativeEvent: {
    pageX: x,
    pageY: y,
    timestamp: performance.now(),
    touches: [],
    changedTouches: [],
  },
});

/**
 * Launches the app on a new phone, and returns the cook who holds it.
 *
 * Options: `path` (a link that opens the app), `stored` (from `storedKitchen`), `width`, `height`,
 * `fontScale`, `colorScheme`, `region`, `online`, and `prepare(phone)`.
 */
export async function launch({ path = undefined, prepare = (_phone) => {}, ...options } = {}) {
  const phone = newPhone(options);
  prepare(phone);
  let app = await startApp(phone, path);

  const topSheet = () =>
    app.testing.screen.UNSAFE_queryAllByType(app.native.Modal).findLast(isShown);
  const isShown = (node) =>
    node.children.length > 0 && !app.testing.isHiddenFromAccessibility(node);
  /** An open sheet hides all that is under it. */
  const inView = () => app.testing.within(topSheet() ?? app.testing.screen.UNSAFE_root);
  const paragraphs = () => [...new Set(inView().queryAllByText(/\w/).map(outermostText))];

  const cook = {
    phone,

    /** Everything in view with this role, and with this name if one is given. */
    all: (role, name = undefined) => inView().queryAllByRole(role, { name: named(name) }),
    /** The first of them. Throws if there is none. */
    get(role, name = undefined) {
      const [first] = cook.all(role, name);
      if (first) return first;
      throw new Error(`No ${role} is named "${name}". In view:\n${cook.reads().join('\n')}`);
    },
    /** For what has a name but no role on a phone: a text field or a picture. */
    labelled: (label) => inView().getByLabelText(label),
    styleOf: (element) => app.native.StyleSheet.flatten(element.props.style),
    /** The text of everything in view with this role, or of all the text in view. */
    reads: (role = undefined) =>
      (role ? cook.all(role) : paragraphs()).map((node) => textOf(node).replace(/\s/g, ' ')),
    /** The heading of the screen or sheet. */
    title: () => cook.reads('heading')[0],
    liveRegions: () =>
      inView().UNSAFE_queryAllByProps({ 'aria-live': 'polite', collapsable: false }).map(textOf),
    countdowns: () => cook.reads('timer'),
    coveredCountdowns: () =>
      app.testing.screen
        .queryAllByRole('timer', { includeHiddenElements: true })
        .filter((node) => !isShown(node))
        .map(textOf),
    /** The calls that have moved any page or list. */
    scrolls: () => app.native.ScrollView.prototype.scrollTo.mock.calls.flat(),

    /**
     * Touches and lets go of the first control with this name, `after` this many
     * milliseconds. Every tap lands on the same spot, unless `at` gives another.
     */
    async tap(name, { role = TAPPABLE, at = { x: 100, y: 100 }, after = BETWEEN_TAPS_MS } = {}) {
      await app.testing.act(async () => jest.advanceTimersByTime(after));
      const control = cook.get(role, name);
      if (!control.props.onStartShouldSetResponder?.()) throw new Error(`"${name}" takes no touch`);
      await app.testing.fireEventAsync(control, 'responderGrant', touchAt(at));
      await app.act(() => app.testing.fireEvent(control, 'responderRelease', touchAt(at)));
    },
    openTab: (name) => cook.tap(name, { role: 'tab' }),
    type: (label, text) =>
      app.act(() => app.testing.fireEvent.changeText(cook.labelled(label), text)),
    scrollToEnd: (handlers = ['onScroll', 'onScrollEndDrag']) =>
      app.act(() =>
        inView()
          .UNSAFE_getAllByType(app.native.ScrollView)
          .filter((view) => isShown(view) && !view.props.horizontal)
          .forEach((view) => app.layout.scrollToEnd(view, handlers)),
      ),
    /** Android's own Back, which goes to an open sheet first. */
    pressSystemBack: () => app.act(topSheet()?.props.onRequestClose ?? app.system.pressBack),

    /** Starts on the Timers tab. */
    async addTimer(label, minutes, seconds = '') {
      await cook.tap('Add timer');
      await cook.type('Label', label);
      await cook.type('Minutes', minutes);
      await cook.type('Seconds', seconds);
      await cook.tap('Start');
    },

    /** The only thing that moves the app's clock, `relaunch` aside. */
    wait: (seconds) =>
      app.act(async () => {
        await phone.clock.advance(seconds * 1000);
        jest.advanceTimersByTime(seconds * 1000);
      }),
    open: (path) => app.act(() => app.system.openLink(path)),
    leave: () => app.act(() => app.system.setInFront(false)),
    comeBack: () => app.act(() => app.system.setInFront(true)),
    /** Takes any of `width`, `height`, `fontScale` and `colorScheme`. */
    setDisplay: (changes) => app.act(() => app.system.setDisplay(changes)),
    /** For anything else that happens to the app, such as a tap on an alert or a lost network. */
    meanwhile: (event) => app.act(event),

    async relaunch({ afterSeconds = 0, path = undefined } = {}) {
      await killApp();
      await phone.clock.advance(afterSeconds * 1000);
      app = await startApp(phone, path);
    },
  };
  return cook;
}
