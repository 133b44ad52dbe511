/** Fills in and posts a CDP booking of 09:00–17:00 at £18, with the default 30-minute break. */
export async function postBooking(client, { startDate, endDate }) {
  await client.selectOption('CDP');
  if (endDate) {
    await client.selectOption('Long-term');
    await client.pickDate('First day', startDate);
    await client.pickDate('Last day', endDate);
  } else {
    await client.pickDate('Date', startDate);
  }
  await client.pickTime('Start time', '09:00');
  await client.pickTime('End time', '17:00');
  await client.fill({ 'Hourly rate': '18' });
  await client.press('Post booking');
  await client.waitForText('0 of 1 hired');
}

/** The client starts on the booking's detail, and the chef on Jobs, where `jobName` matches its card. */
export async function applyAndHire({ client, chef, jobName, chefName }) {
  await chef.press(jobName, 'Apply');
  await client.press(`Hire ${chefName}`, 'Confirm hire');
  await client.waitForText('1 of 1 hired');
}

export async function clockIn(chef) {
  await chef.openTab('Shifts');
  await chef.press('Clock in');
  await chef.findControl('Clock out').waitFor();
  await chef.waitForClockSync();
}

export async function clockOut(chef) {
  await chef.openTab('Shifts');
  await chef.press('Clock out', 'Yes, clock out');
  await chef.waitForText(/^Clocked out$/);
  await chef.waitForClockSync();
}

/** Moves the functions' clock to `time`, which is UTC and also London's, and restarts the app on `phones`. */
export async function advanceClock(time, ...phones) {
  for (const phone of phones) await phone.restartAt(Date.parse(`${time}Z`));
}
