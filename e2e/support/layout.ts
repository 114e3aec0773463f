/** Runs in the page. Lists what sticks out sideways, is cut off, or is too small to tap. */
export function findLayoutFaults() {
  const TARGET = 44;
  const ROUNDING = 1;
  const root = [...document.querySelectorAll('[aria-modal=true]')].at(-1) ?? document.body;
  const shown = selector =>
    [...root.querySelectorAll(selector)].filter(
      element =>
        element.checkVisibility({ opacityProperty: true }) &&
        !element.closest('[aria-hidden=true], [inert]'),
    );
  const nameOf = element => element.ariaLabel ?? element.textContent;
  const faults = [];

  // Measured by word, as a space at the end of a line may hang outside its box unseen.
  function extentOfText(element) {
    const words = [];
    const walker = document.createTreeWalker(element, NodeFilter.SHOW_TEXT);
    while (walker.nextNode()) {
      for (const { 0: word, index } of walker.currentNode.data.matchAll(/\S+/g)) {
        const range = document.createRange();
        range.setStart(walker.currentNode, index);
        range.setEnd(walker.currentNode, index + word.length);
        words.push(range.getBoundingClientRect());
      }
    }
    const edges = side => words.map(word => word[side]);
    return {
      left: Math.min(...edges('left')),
      right: Math.max(...edges('right')),
      bottom: Math.max(...edges('bottom')),
    };
  }

  function cutOf(element) {
    const text = extentOfText(element);
    const box = element.getBoundingClientRect();
    if (text.left < -ROUNDING || text.right > innerWidth + ROUNDING) return 'is off the screen';
    if (text.right > box.right + ROUNDING) return 'overflows its box';
    // A line clamp shortens a user's long name on purpose, and shows that it did.
    const isClamped = getComputedStyle(element).webkitLineClamp !== 'none';
    if (isClamped && element.role === 'heading' && text.bottom > box.bottom + box.height / 4) {
      return 'is shortened';
    }
    let scrolls = false;
    for (let outer = element.parentElement; outer; outer = outer.parentElement) {
      const { overflowX, overflowY } = getComputedStyle(outer);
      const edge = outer.getBoundingClientRect();
      const sticksOut = (start, end) =>
        box[start] < edge[start] - ROUNDING || box[end] > edge[end] + ROUNDING;
      scrolls ||= ['auto', 'scroll'].includes(overflowY);
      if (overflowX !== 'visible' && sticksOut('left', 'right')) return 'is clipped at the side';
      if (!scrolls && overflowY !== 'visible' && sticksOut('top', 'bottom')) return 'is clipped';
    }
    return null;
  }

  for (const element of shown('[dir=auto]:not(input, textarea)')) {
    const cut = element.textContent && cutOf(element);
    if (cut) faults.push(`"${nameOf(element)}" ${cut}`);
  }
  for (const control of shown(
    'button, input, textarea, [role=button], [role=tab], [role=switch]',
  )) {
    const { width, height, left, right } = control.getBoundingClientRect();
    if (Math.min(width, height) < TARGET - 0.5) {
      faults.push(`"${nameOf(control)}" is only ${Math.round(width)} by ${Math.round(height)}`);
    }
    if (left < -ROUNDING || right > innerWidth + ROUNDING) {
      faults.push(`"${nameOf(control)}" is off the screen`);
    }
  }
  return faults;
}
