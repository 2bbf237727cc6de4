const frame = document.querySelector('iframe');
const form = document.querySelector('form');
const fields = form.elements;

function getControls() {
  return frame.contentWindow.previewControls;
}

function launchApp() {
  const searchParameters = new URLSearchParams(window.location.search);
  searchParameters.set('fontScale', fields.largeText.checked ? '2' : '1');
  frame.src = `/app.html?${searchParameters}`;
}

function applyDeviceState() {
  getControls().setAirplaneMode(fields.airplaneMode.checked);
  getControls().configureAuthenticator({
    availability: fields.availability.value,
    biometricResult: fields.biometricResult.value,
    passcodeResult: fields.passcodeResult.value,
  });
}

for (const controlName of ['loadLedger', 'resetDevice', 'loseDatabaseKey']) {
  fields[controlName].addEventListener('click', async () => {
    await getControls()[controlName]();
    launchApp();
  });
}
fields.sendToBackground.addEventListener('click', () =>
  getControls().sendToBackground(Number(fields.backgroundSeconds.value)),
);
fields.largeText.addEventListener('change', launchApp);
form.addEventListener('change', applyDeviceState);
form.addEventListener('submit', event => event.preventDefault());
frame.addEventListener('load', applyDeviceState);

launchApp();
