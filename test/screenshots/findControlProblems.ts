/** Runs in the page. Lists the visible controls that lack a name or a 44-point touch target. */
export function findControlProblems(): string[] {
  const minSize = 43.5;
  const selector =
    'button, input, textarea, [role=button], [role=tab], [role=radio], [role=checkbox], [role=switch], [role=link]';
  return [...document.querySelectorAll<HTMLElement>(selector)]
    .filter((control) => control.checkVisibility() && !control.closest('[aria-hidden=true]'))
    .flatMap((control) => {
      // Private-use characters are icon glyphs.
      const name = (control.getAttribute('aria-label') ?? control.innerText)
        .replace(/[\ue000-\uf8ff]/g, '')
        .trim();
      const { offsetWidth, offsetHeight } = control;
      if (name === '') return [`No name: ${control.outerHTML.slice(0, 120)}`];
      return Math.min(offsetWidth, offsetHeight) < minSize
        ? [`"${name}" is ${offsetWidth}x${offsetHeight}`]
        : [];
    });
}
