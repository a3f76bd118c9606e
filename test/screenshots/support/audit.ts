/** Runs in the page. Describes each visible control without a role, a label or a 44 pt target. */
export function auditControls(): string[] {
  const minimumTargetSize = 44;
  const roles = ['button', 'link', 'tab', 'radio', 'checkbox', 'switch', 'menuitem', 'slider'];
  const selectorWithRole = [
    'button, a[href], input, textarea',
    ...roles.map((role) => `[role="${role}"]`),
  ].join();

  const isExposed = (element: HTMLElement) =>
    element.checkVisibility({ opacityProperty: true, visibilityProperty: true }) &&
    !element.closest('[aria-hidden="true"], [inert]');

  const readLabel = (element: HTMLElement) =>
    // An icon is a character of the private use area.
    (element.ariaLabel ?? element.innerText).replace(/\p{Co}/gu, '').trim();

  const hasSmallTarget = (element: HTMLElement) => {
    // WCAG exempts links inside a sentence, and the platform sets the size of its switch.
    if (getComputedStyle(element).display === 'inline' || element.role === 'switch') return false;
    return Math.min(element.offsetWidth, element.offsetHeight) < minimumTargetSize;
  };

  return [...document.querySelectorAll<HTMLElement>(`${selectorWithRole}, [tabindex="0"]`)]
    .filter(isExposed)
    .flatMap((element) => {
      const label = readLabel(element);
      const problems = [
        !element.matches(`${selectorWithRole}, [role]`) && 'no role',
        !label && 'no label',
        hasSmallTarget(element) && `target of ${element.offsetWidth}x${element.offsetHeight}`,
      ].filter(Boolean);
      const name = label ? JSON.stringify(label) : element.outerHTML.slice(0, 120);
      return problems.length > 0 ? [`${name}: ${problems.join(', ')}`] : [];
    });
}
