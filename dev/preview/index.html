<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover">
    <title>Truetake</title>
    <link rel="icon" href="data:,">
    <link rel="stylesheet" href="./preview.css">
    <script type="module" src="./main.js"></script>
  </head>
  <body>
    <div id="root"><p class="loading">Loading Truetake…<br>The first load also bundles its libraries.</p></div>

    <dialog id="interstitial">
      <p>Ad</p>
      <form method="dialog"><button>Close ad</button></form>
    </dialog>

    <dialog id="disconnected">
      <p>The preview has stopped, or is open in another tab.</p>
      <form><button>Reload</button></form>
    </dialog>

    <template id="workbench">
      <main class="workbench">
        <div class="phone">
          <iframe title="Truetake" src="./"></iframe>
        </div>
        <form class="controls" autocomplete="off">
          <h1>Phone</h1>
          <label>Output route
            <select name="route">
              <option value="wired">Wired headphones</option>
              <option value="bluetooth">Studio Buds</option>
              <option value="speaker">Speaker</option>
            </select>
          </label>
          <label>Free space
            <select name="freeSpace">
              <option value="-1">Plenty</option>
              <option value="20000000">20 MB</option>
              <option value="0">None</option>
            </select>
          </label>
          <label>Microphone file <input type="file" name="microphoneFile"></label>
          <label>Open with Truetake <input type="file" name="incomingFile"></label>
          <label class="checkbox"><input type="checkbox" name="microphoneAllowed" checked> Microphone allowed</label>
          <label class="checkbox"><input type="checkbox" name="offline"> Offline</label>
          <label class="checkbox"><input type="checkbox" name="locked"> Screen locked</label>
          <button type="button" name="call">Incoming call</button>
          <button type="button" name="back">Android Back</button>
          <output name="error"></output>
        </form>
      </main>
    </template>
  </body>
</html>
