import AxeBuilder from '@axe-core/playwright';

const MIN_TOUCH_SIZE = 44;
const CONTROL_ROLES = [
  'button',
  'checkbox',
  'radio',
  'searchbox',
  'slider',
  'switch',
  'tab',
  'textbox',
];

async function listSeriousViolations(page) {
  const {violations} = await new AxeBuilder({page}).analyze();
  return violations
    .filter(({impact}) => impact === 'serious' || impact === 'critical')
    .flatMap(({id, nodes}) => nodes.map(node => `${id}: ${node.html}`));
}

function listSmallTargets(page) {
  return CONTROL_ROLES.map(role => page.getByRole(role))
    .reduce((controls, locator) => controls.or(locator))
    .evaluateAll(
      (elements, minSize) =>
        elements
          .filter(({offsetWidth, offsetHeight}) =>
            [offsetWidth, offsetHeight].some(size => size < minSize),
          )
          .map(
            ({ariaLabel, textContent, offsetWidth, offsetHeight}) =>
              `${ariaLabel ?? textContent} is ${offsetWidth}×${offsetHeight}`,
          ),
      MIN_TOUCH_SIZE,
    );
}

/** Returns axe's serious findings and every control under 44 points. */
export async function listAccessibilityFaults(page) {
  return [
    ...(await listSeriousViolations(page)),
    ...(await listSmallTargets(page)),
  ];
}
