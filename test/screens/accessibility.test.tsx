import { isHiddenFromAccessibility, screen } from '@testing-library/react-native';
import { advanceTime, pressControl, renderApp, waitUntil } from '../support/renderApp';

const PAGE_READ_MS = 1500;
const CHECKABLE_ROLES = ['switch', 'checkbox', 'radio'];

function getRole({ type, props }) {
  return type === 'TextInput' ? 'textbox' : (props.role ?? props.accessibilityRole);
}

function getVisibleText(element): string {
  if (typeof element === 'string') return element;
  const isIcon = element.props['aria-hidden'] === true;
  return isIcon ? '' : element.children.map(getVisibleText).join('');
}

function getName(element): string {
  const { props } = element;
  return props['aria-label'] ?? props.accessibilityLabel ?? getVisibleText(element);
}

function lacksValue(element): boolean {
  const { props } = element;
  const role = getRole(element);
  if (role === 'adjustable') return !(props['aria-valuetext'] ?? props.accessibilityValue?.text);
  const isChecked = props['aria-checked'] ?? props.accessibilityState?.checked;
  return CHECKABLE_ROLES.includes(role) && isChecked === undefined;
}

/** `Pressable` gives its host view an `onClick` handler. */
function isControl(element): boolean {
  if (typeof element.type !== 'string') return false;
  return 'onClick' in element.props || ['textbox', 'adjustable'].includes(getRole(element));
}

function listControls() {
  return screen.root.findAll(isControl).filter((control) => !isHiddenFromAccessibility(control));
}

function listDefects(pageName: string) {
  const controls = listControls();
  expect(controls).not.toHaveLength(0);
  return controls
    .filter((control) => !getRole(control) || !getName(control) || lacksValue(control))
    .map((control) => ({ pageName, role: getRole(control), name: getName(control) }));
}

async function waitForPage() {
  await advanceTime(PAGE_READ_MS);
  await waitUntil(() => expect(screen.queryByTestId('loading-state')).not.toBeOnTheScreen());
}

async function startDemo() {
  await renderApp();
  await pressControl('DEMOS');
  await pressControl('Bench dongle demo');
  await waitUntil(() => screen.getByRole('tab', { name: 'Home' }));
}

test('every control on the pages of Model home has a role, a name and its value', async () => {
  await startDemo();
  const tileNames = screen.getAllByRole('button', { value: { text: /./ } }).map(getName);
  const defects = [];

  for (const pageName of [...tileNames, 'Search']) {
    await pressControl(pageName);
    await waitForPage();
    defects.push(...listDefects(pageName));
    await pressControl('Back');
  }
  for (const tabName of screen.getAllByRole('tab').map(getName)) {
    await pressControl(tabName, 'tab');
    await waitForPage();
    defects.push(...listDefects(tabName));
  }

  expect(tileNames).toContain('Rates');
  expect(defects).toEqual([]);
}, 300_000);
