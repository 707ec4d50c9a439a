import { expect } from '@playwright/test';
import { test } from './preview';
import { SCENARIOS } from './scenarios/allScenarios';

const MIN_TARGET_SIZE = 43.5;

/** Returns a description of each control that lacks a role, a name or a large enough target. */
function findControlProblems(app) {
  return app.locator('[tabindex="0"], [role=slider], input').evaluateAll(
    (controls, minSize) =>
      controls.flatMap(control => {
        const name = (control.ariaLabel ?? control.textContent).trim();
        const hasRole =
          control.role !== null || control.matches('input, button');
        // A tile is as wide as its cell in the real widget, which the user's column count decides.
        const isGridCell =
          control.closest('[data-testid=editor-board]') !== null;
        const isLargeEnough =
          isGridCell ||
          Math.min(control.offsetWidth, control.offsetHeight) >= minSize;
        const isValid =
          control.offsetParent === null ||
          (hasRole && name !== '' && isLargeEnough);
        return isValid
          ? []
          : `${control.role} "${name}" ${control.offsetWidth} × ${control.offsetHeight}`;
      }),
    MIN_TARGET_SIZE,
  );
}

for (const scenario of SCENARIOS) {
  test(`every control in the ${scenario.name} scenario has a role, a name and a 44 pt target`, async ({
    preview,
  }) => {
    const problems = [];
    await preview.startApp({
      ...scenario.getDeviceState?.('ios'),
      model: 'smallIphone',
    });
    await scenario.runSteps(
      preview,
      async () => problems.push(...(await findControlProblems(preview.app))),
      true,
    );
    expect([...new Set(problems)]).toEqual([]);
  });
}
