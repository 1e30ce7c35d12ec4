import en from '../../src/i18n/en.json';

const SECOND_FIELDS = {
  speed: line => ['Average speed', line.avgMph],
  reset: line => ['Resume mileage', line.resumeMileage],
  free: line => ['Minutes', line.durationSec / 60],
};

/**
 * Enters `lines` from the Sheet Editor with taps and digits only.
 *
 * @returns {Promise<number[]>} The tap count of each line.
 */
export const enterLines = async (app, lines) => {
  const {page} = app;
  const tapCounts = [];
  await app.tap('Add line');

  for (const line of lines) {
    let tapCount = 0;
    const tapAndCount = locator => {
      tapCount += 1;
      return locator.tap();
    };

    const typeOption = page.getByRole('radio', {
      name: en.lineTypes[line.type],
      exact: true,
    });
    if (!(await typeOption.isChecked())) {
      await tapAndCount(typeOption);
    }
    await page.keyboard.type(String(line.atMileage));
    if (line.type in SECOND_FIELDS) {
      const [label, value] = SECOND_FIELDS[line.type](line);
      await tapAndCount(app.getField(label));
      await page.keyboard.type(String(value));
    }
    await tapAndCount(app.getButton('Save and add another'));
    await app.getButton('Done').waitFor();
    tapCounts.push(tapCount);
  }

  await app.tap('Done');
  return tapCounts;
};
