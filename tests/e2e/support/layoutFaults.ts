/** Runs in the page: lists text that is cut off or overlaps, and targets too small for a thumb. */
export function layoutFaults() {
  const faults = [];
  const top = document.querySelector('[aria-modal="true"]') ?? document.body;
  const isShown = (element) =>
    element.checkVisibility({ opacityProperty: true }) && !element.closest('[aria-hidden="true"]');
  const ancestors = (element) => (element ? [element, ...ancestors(element.parentElement)] : []);
  const scrolls = (element, axis) =>
    /auto|scroll/.test(getComputedStyle(element)[`overflow${axis}`]);

  const lines = [];
  const walker = document.createTreeWalker(top, NodeFilter.SHOW_TEXT);
  while (walker.nextNode()) {
    const { parentElement, textContent } = walker.currentNode;
    if (!isShown(parentElement) || !textContent.trim()) continue;
    // A label in a bar ends in an ellipsis on purpose.
    if (getComputedStyle(parentElement).textOverflow === 'ellipsis') continue;
    const range = document.createRange();
    range.selectNodeContents(walker.currentNode);
    const chain = ancestors(parentElement);
    const layer = chain.find(
      (each) => scrolls(each, 'X') || scrolls(each, 'Y') || each.role === 'navigation',
    );
    for (const box of range.getClientRects()) lines.push({ box, text: textContent, chain, layer });
  }

  for (const { box, text, chain, layer } of lines) {
    if (layer && scrolls(layer, 'X')) continue;
    const frame =
      chain.find((each) => each.matches('button, [role="radio"], [role="tab"]')) ?? document.body;
    const { left, right } = frame.getBoundingClientRect();
    // A line may end in a space that hangs over the edge.
    const slack = parseFloat(getComputedStyle(chain[0]).fontSize) / 3;
    if (box.left < left - 1 || box.right > Math.min(right, innerWidth) + slack)
      faults.push(`cut off: ${text}`);
    if (!layer && box.bottom > innerHeight) faults.push(`below the screen: ${text}`);
  }

  lines.forEach((a, index) => {
    for (const b of lines.slice(index + 1)) {
      const across = Math.min(a.box.right, b.box.right) - Math.max(a.box.left, b.box.left);
      const down = Math.min(a.box.bottom, b.box.bottom) - Math.max(a.box.top, b.box.top);
      if (a.layer === b.layer && across > 2 && down > Math.min(a.box.height, b.box.height) / 3)
        faults.push(`overlap: ${a.text} / ${b.text}`);
    }
  });

  for (const target of top.querySelectorAll(
    'button, input, textarea, [role="radio"], [role="checkbox"], [role="switch"], [role="tab"]',
  )) {
    const { width, height } = target.getBoundingClientRect();
    if (isShown(target) && Math.min(width, height) < 43.5)
      faults.push(`small: ${target.ariaLabel ?? target.textContent}`);
  }
  const pages = [...top.querySelectorAll('div')].filter(
    (each) => isShown(each) && scrolls(each, 'Y'),
  );
  const room = Math.max(...pages.map((each) => each.clientHeight));
  if (top === document.body && room < innerHeight / 5)
    faults.push(`only ${room} px left to scroll in`);
  return [...new Set(faults)];
}
