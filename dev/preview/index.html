<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Splitwax preview</title>
    <link rel="icon" href="data:," />
    <style>
      body {
        display: grid;
        place-items: center;
        height: 100vh;
        margin: 0;
        background: #26282a;
      }
      iframe {
        width: 390px;
        height: 844px;
        max-width: calc(100vw - 48px);
        max-height: calc(100vh - 48px);
        border: 16px solid #000;
        border-radius: 36px;
        outline: 2px solid #45494d;
        background: #000;
      }
      iframe.landscape {
        width: 844px;
        height: 390px;
      }
      button {
        position: fixed;
        top: 12px;
        right: 12px;
        padding: 8px 12px;
        border: 1px solid #45494d;
        border-radius: 6px;
        background: #26282a;
        color: #c9cfd2;
        font: 14px system-ui;
        cursor: pointer;
      }
    </style>
  </head>
  <body>
    <iframe title="Splitwax" src="./app.html" allow="autoplay"></iframe>
    <button
      onclick="
        frames[0].previewServices.controlStore.setState({ isPanelOpen: true })
      "
    >
      Development controls
    </button>
  </body>
</html>
