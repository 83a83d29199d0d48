/** Runs in the page. Lists each text in `root` that is cut, too small, too faint or run into another. */
export function textFaults(root: Element): string[] {
  const luminance = (color) => {
    const [r, g, b] = color
      .match(/[\d.]+/g)
      .map((byte) => byte / 255)
      .map((part) => (part <= 0.04045 ? part / 12.92 : ((part + 0.055) / 1.055) ** 2.4));
    return 0.2126 * r + 0.7152 * g + 0.0722 * b;
  };
  const groundOf = (element) => {
    const color = getComputedStyle(element).backgroundColor;
    return color.startsWith('rgba') ? groundOf(element.parentElement) : color;
  };

  const bounds = root.getBoundingClientRect();
  const faults = [];
  const inks = [];
  const walker = document.createTreeWalker(root, NodeFilter.SHOW_TEXT);
  while (walker.nextNode()) {
    const element = walker.currentNode.parentElement;
    const text = element.textContent;
    const style = getComputedStyle(element);
    const size = parseFloat(style.fontSize);
    const [light, dark] = [style.color, groundOf(element)].map(luminance).sort((a, b) => b - a);
    if ((light + 0.05) / (dark + 0.05) < 4.5) faults.push(`faint: ${text}`);
    if (size < 12) faults.push(`small: ${text}`);
    // A tape's numbers are meant to slide out of sight.
    if (element.closest('[data-testid="sliding-scale"]')) continue;

    const range = document.createRange();
    range.selectNodeContents(element);
    const { left, right, top, bottom } = range.getBoundingClientRect();
    const middle = (top + bottom) / 2;
    const ink = { text, left, right, top: middle - 0.37 * size, bottom: middle + 0.37 * size };
    const isWithin = (box) =>
      ink.left > box.left - 0.5 &&
      ink.right < box.right + 0.5 &&
      ink.top > box.top - 0.5 &&
      ink.bottom < box.bottom + 0.5;
    if (!isWithin(element.getBoundingClientRect()) || !isWithin(bounds))
      faults.push(`cut: ${text}`);
    for (const other of inks) {
      const across = Math.min(ink.right, other.right) - Math.max(ink.left, other.left);
      const down = Math.min(ink.bottom, other.bottom) - Math.max(ink.top, other.top);
      if (across > 1 && down > 1) faults.push(`collides: ${text} with ${other.text}`);
    }
    inks.push(ink);
  }
  return faults;
}
