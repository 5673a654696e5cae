import type { Page } from 'playwright-core';

const CONTROL_SELECTOR = 'button, input, textarea, [role="slider"], [tabindex="0"]';
const CHECKABLE_ROLES = ['switch', 'checkbox', 'radio'];

interface Control {
  readonly role: string | null;
  readonly name: string;
  readonly valueText: string | null;
  readonly checkedState: string | null;
  /** The start of the control's markup, to find it by. */
  readonly markup: string;
}

function listControls(page: Page): Promise<Control[]> {
  return page.locator(CONTROL_SELECTOR).evaluateAll((elements) =>
    elements
      .filter((element) => element.checkVisibility() && !element.closest('[aria-hidden="true"]'))
      .map((element) => ({
        role: element.matches('input, textarea') ? 'textbox' : element.getAttribute('role'),
        // An icon is a character of the Private Use Area.
        name:
          element.getAttribute('aria-label') ?? element.textContent.replace(/\p{Co}/gu, '').trim(),
        valueText: element.getAttribute('aria-valuetext'),
        checkedState: element.getAttribute('aria-checked'),
        markup: element.outerHTML.replace(/ (class|style)="[^"]*"/g, '').slice(0, 160),
      })),
  );
}

function findMissingPart({ role, name, valueText, checkedState }: Control): string | null {
  if (!role) return 'role';
  if (!name) return 'name';
  if (role === 'slider' && !valueText) return 'value';
  return CHECKABLE_ROLES.includes(role) && checkedState === null ? 'value' : null;
}

/** Describes each visible control that lacks an accessibility role, name or value. */
export async function findControlDefects(page: Page): Promise<string[]> {
  return (await listControls(page)).flatMap((control) => {
    const missingPart = findMissingPart(control);
    return missingPart ? [`No ${missingPart}: ${control.markup}`] : [];
  });
}
