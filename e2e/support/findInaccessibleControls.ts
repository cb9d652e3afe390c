/** Runs in the page. Describes each control that has no label or a target under 44 × 44. */
export function findInaccessibleControls(): string[] {
  const MIN_TARGET_SIZE = 44;
  const ROLES = ['button', 'link', 'tab', 'switch', 'checkbox', 'radio', 'menuitem', 'slider'];
  const selector = ['input', ...ROLES.map((role) => `[role="${role}"]`)].join();

  return [...document.querySelectorAll<HTMLElement>(selector)]
    .filter((control) => control.checkVisibility() && !control.closest('[aria-hidden="true"]'))
    .flatMap(({ ariaLabel, textContent, offsetWidth, offsetHeight, role }) => {
      const label = ariaLabel || textContent;
      if (!label) return `A ${role} has no label`;
      const isTooSmall = Math.min(offsetWidth, offsetHeight) < MIN_TARGET_SIZE;
      return isTooSmall ? `"${label}" is ${offsetWidth} × ${offsetHeight}` : [];
    });
}
