const axe = require('axe-core');

/** Runs in the page. Finds touch areas that are too small or overlap, and text that is cut off or broken mid-word. */
function findLayoutFaults() {
  const TOUCHED =
    'input, textarea, [role=button], button, [role=checkbox], [role=radio], [role=switch], [role=tab], [role=slider], [role=menuitem]';
  const isReachable = element => element.checkVisibility() && !element.closest('[inert], [aria-hidden=true]');
  const nameOf = element => element.dataset.testid ?? element.ariaLabel ?? element.textContent.slice(0, 40);
  const scrollerOf = element =>
    element.parentElement &&
    (getComputedStyle(element.parentElement).overflowY === 'auto'
      ? element.parentElement
      : scrollerOf(element.parentElement));
  const faults = [];

  const areas = [...document.querySelectorAll(TOUCHED)]
    .filter(element => isReachable(element) && element.dataset.testid !== 'sheet-backdrop')
    .map(element => ({element, box: element.getBoundingClientRect(), scroller: scrollerOf(element)}));
  areas.forEach(({element, box, scroller}, index) => {
    const least = element.closest('[data-testid=bodyMap]') ? 44 : 48;
    if (Math.min(box.width, box.height) < least - 0.5) faults.push(`too small: ${nameOf(element)}`);
    if (box.left < -0.5 || box.right > innerWidth + 0.5) faults.push(`off the screen: ${nameOf(element)}`);
    for (const other of areas.slice(index + 1).filter(area => area.scroller === scroller)) {
      const across = Math.min(box.right, other.box.right) - Math.max(box.left, other.box.left);
      const down = Math.min(box.bottom, other.box.bottom) - Math.max(box.top, other.box.top);
      if (across > 0.5 && down > 0.5) faults.push(`overlap: ${nameOf(element)} and ${nameOf(other.element)}`);
    }
  });

  const texts = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
  while (texts.nextNode()) {
    const node = texts.currentNode;
    if (!isReachable(node.parentElement) || node.parentElement.matches('textarea')) continue;
    for (const word of node.data.matchAll(/[\p{L}\d]+/gu)) {
      const range = new Range();
      range.setStart(node, word.index);
      range.setEnd(node, word.index + word[0].length);
      const lines = [...range.getClientRects()].filter(line => line.width > 0);
      // After a soft hyphen, the hyphen itself counts as a line.
      if (lines.length > 1 && node.data[word.index - 1] !== '\u00ad') faults.push(`broken word: ${word[0]}`);
      if (lines.some(line => line.left < -0.5 || line.right > innerWidth + 0.5)) faults.push(`cut off: ${word[0]}`);
    }
  }
  return [...new Set(faults)];
}

/** All that axe and our own checks find on the screen that is showing. */
async function audit(page) {
  await page.evaluate(() => document.fonts.ready);
  if (!(await page.evaluate('Boolean(window.axe)'))) await page.evaluate(axe.source);
  const {violations} = await page.evaluate(() => window.axe.run({resultTypes: ['violations']}));
  return [
    ...violations.flatMap(({id, nodes}) =>
      nodes.map(({html}) => `${id}: ${html.replace(/ (class|style)="[^"]*"/g, '').slice(0, 160)}`),
    ),
    ...(await page.evaluate(findLayoutFaults)),
  ];
}

module.exports = {audit};
