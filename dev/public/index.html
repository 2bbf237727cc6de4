<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Cashfold preview</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="/fonts.css" />
    <link rel="stylesheet" href="/controlPanel.css" />
    <script type="module" src="/controlPanel.js"></script>
  </head>
  <body>
    <iframe title="Cashfold"></iframe>
    <form>
      <h1>Cashfold preview</h1>
      <p>The phone app on simulated hardware. Records here are not encrypted.</p>
      <fieldset>
        <legend>Records</legend>
        <button type="button" name="loadLedger">Load demo data</button>
        <button type="button" name="resetDevice">Reset</button>
        <button type="button" name="loseDatabaseKey">Lose the database key</button>
      </fieldset>
      <fieldset>
        <legend>Lock</legend>
        <label
          >Biometrics
          <select name="availability">
            <option value="available">Available</option>
            <option value="noHardware">No sensor</option>
            <option value="notEnrolled">Not enrolled</option>
            <option value="permissionDenied">Permission denied</option>
            <option value="passcodeNotSet">No device passcode</option>
            <option value="unsupportedSystemVersion">Android 10 or older</option>
          </select>
        </label>
        <label
          >Biometric prompt
          <select name="biometricResult">
            <option value="success">Succeeds</option>
            <option value="failed">Fails</option>
            <option value="cancelled">Is cancelled</option>
          </select>
        </label>
        <label
          >Passcode prompt
          <select name="passcodeResult">
            <option value="success">Succeeds</option>
            <option value="failed">Fails</option>
            <option value="cancelled">Is cancelled</option>
            <option value="passcodeNotSet">Passcode removed</option>
          </select>
        </label>
        <label
          >Seconds in background <input name="backgroundSeconds" type="number" min="0" value="61"
        /></label>
        <button type="button" name="sendToBackground">Leave and return</button>
      </fieldset>
      <fieldset>
        <legend>Sync</legend>
        <label>Airplane mode <input name="airplaneMode" type="checkbox" /></label>
        <a href="/?device=2" target="_blank">Open a second device</a>
      </fieldset>
      <fieldset>
        <legend>Display</legend>
        <label>Small phone <input name="smallPhone" type="checkbox" /></label>
        <label>Large text <input name="largeText" type="checkbox" /></label>
      </fieldset>
    </form>
  </body>
</html>
