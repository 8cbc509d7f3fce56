import axe from 'axe-core';

const TARGET = 44;
const CONTROLS = ['button', 'checkbox', 'radio', 'switch', 'tab', 'link']
  .map(role => `[role=${role}]`)
  .concat('button', 'input', 'textarea')
  .join();

// These show bare figures, which their names spell out in words.
const SPELLED_OUT = '[data-marker], [data-testid=month-day]';

const findInPage = async ({ controls, target }) => {
  const top =
    [...document.querySelectorAll('[role=dialog]')].at(-1) ?? document;
  const describe = html =>
    html.replace(/ (class|style)=".*?"/g, '').slice(0, 200);
  const { violations } = await window.axe.run(top, {
    resultTypes: ['violations'],
    selectors: false,
    // Its findings are never serious, and it is slow.
    rules: { region: { enabled: false } },
  });
  const small = [...top.querySelectorAll(controls)]
    .filter(control => control.checkVisibility({ visibilityProperty: true }))
    .map(control => [control, control.getBoundingClientRect()])
    .filter(
      ([, { width, height }]) => Math.round(Math.min(width, height)) < target,
    );
  return [
    ...violations
      .filter(({ impact }) => ['serious', 'critical'].includes(impact))
      .map(({ id, nodes }) => `${id} ${describe(nodes[0].html)}`),
    ...small.map(
      ([control, { width, height }]) =>
        `${width}×${height} ${describe(control.outerHTML)}`,
    ),
  ];
};

/**
 * Gives a function that lists axe's serious faults and the controls under 44 points,
 * in the topmost sheet or else in the screen.
 */
export const accessCheckFor = async page => {
  await page.evaluate(axe.source);
  await page.evaluate(
    selector =>
      window.axe.configure({
        rules: [{ id: 'label-content-name-mismatch', selector }],
      }),
    `:not(${SPELLED_OUT})`,
  );
  return () =>
    page.evaluate(findInPage, { controls: CONTROLS, target: TARGET });
};
