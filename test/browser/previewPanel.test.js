import {expectVisible, setUpBrowser} from './setUpBrowser';

const {preview} = setUpBrowser();

const rideSampleEvent = async () => {
  const page = await preview.browser.newPage({
    viewport: {width: 1280, height: 900},
  });
  await page.goto(preview.url);
  const phone = page.frameLocator('#phone');
  await expectVisible(phone.getByText('No route sheets yet'));
  await page.getByRole('button', {name: 'Ride a sample event'}).click();
  await page.getByRole('button', {name: '10×'}).click();
  return {page, phone};
};

test('one click rides the sample event at the sheet speed', async () => {
  const {phone} = await rideSampleEvent();
  await expectVisible(phone.getByTestId('actual-speed').getByText('24'));
  await expectVisible(phone.getByText('ON TIME'));
});

test('the panel can drop the GPS signal', async () => {
  const {page, phone} = await rideSampleEvent();
  await expectVisible(phone.getByText('GPS', {exact: true}));
  await page.getByLabel('GPS signal').uncheck();
  await expectVisible(phone.getByText('NO SIGNAL'));
});
