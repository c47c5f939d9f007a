import { expect, test } from '../support';

// With wrong Tailwind `content` globs the preview renders unstyled and reports no error.
for (const [colorScheme, expectedColor] of [
  ['light', 'rgb(11, 122, 110)'],
  ['dark', 'rgb(79, 209, 191)'],
] as const) {
  test(`the preview applies the ${colorScheme} theme`, async ({ openPhone }) => {
    const { page } = await openPhone({ colorScheme });

    const buttonFill = page
      .getByRole('button', { name: 'Continue with phone' })
      .locator('.bg-primary');

    await expect(buttonFill).toHaveCSS('background-color', expectedColor);
  });
}
