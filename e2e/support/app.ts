import { expect } from './test';

export const LANDSCAPE_VIEWPORT = { width: 844, height: 390 };
export const PORTRAIT_VIEWPORT = { width: 390, height: 844 };

export function getButton(page, name) {
  return page.getByRole('button', { name, exact: true });
}

export function getHeading(page, name) {
  return page.getByRole('heading', { name, exact: true });
}

/** Skips the screens that stay mounted below the current one. */
export function getText(page, text) {
  return page.getByText(text).filter({ visible: true });
}

export async function pressButton(page, name) {
  await getButton(page, name).click();
}

export async function fillField(page, label, text) {
  await page.getByRole('textbox', { name: label, exact: true }).fill(text);
}

export function getControl(page, label) {
  return page.getByLabel(label, { exact: true }).first();
}

/** Also taps a control that is disabled, as a finger can. */
export async function tapControl(page, label) {
  await getControl(page, label).tap({ force: true });
}

export async function expectValue(page, label, valueText) {
  await expect(getControl(page, label)).toHaveAttribute(
    'aria-valuetext',
    valueText,
  );
}

export async function openApp(page) {
  await page.goto('/app.html');
}

/** Sets development controls, such as `{ network: 'offline' }`. They survive a reload. */
export async function setOutcomes(page, outcomes) {
  await page.evaluate(
    state => window.previewServices.controlStore.setState(state),
    outcomes,
  );
}
