<!DOCTYPE html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width,initial-scale=1" />
    <title>Tussock preview</title>
    <link rel="icon" href="data:," />
    <style>
      @font-face {
        font-family: Inter-Regular;
        src: url(/assets/src/Themes/assets/fonts/Inter-Regular.ttf);
      }
      @font-face {
        font-family: Inter-SemiBold;
        src: url(/assets/src/Themes/assets/fonts/Inter-SemiBold.ttf);
      }
      @font-face {
        font-family: Inter-Bold;
        src: url(/assets/src/Themes/assets/fonts/Inter-Bold.ttf);
      }
      @font-face {
        font-family: Inter-SemiBoldItalic;
        src: url(/assets/src/Themes/assets/fonts/Inter-SemiBoldItalic.ttf);
      }
      @font-face {
        font-family: MaterialDesignIcons;
        src: url(/assets/node_modules/@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf);
      }
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
        overflow: hidden;
      }
      #root {
        display: flex;
      }
      /* In a column, Chromium lays out every field on each keystroke. A phone skips unchanged ones. */
      [data-testid='fieldList'] {
        flex-direction: row !important;
        justify-content: center;
      }
      [data-testid='fieldList'] > * {
        align-self: flex-start !important;
      }
      #panel {
        display: none;
      }
      /* A wide window with a mouse shows a phone-sized frame beside the panel. */
      @media (min-width: 1025px) and (hover: hover) {
        body {
          display: flex;
          align-items: center;
          justify-content: center;
          gap: 32px;
          background: #d8ddd7;
        }
        iframe {
          width: 390px;
          height: min(844px, 96vh);
          border: 0;
          border-radius: 28px;
          box-shadow: 0 8px 40px #0003;
        }
        #panel {
          display: grid;
          gap: 12px;
          width: 240px;
          font: 14px Inter-Regular;
          color: #14201b;
        }
        #panel label {
          display: flex;
          align-items: center;
          justify-content: space-between;
          gap: 12px;
        }
        #panel input[type='number'],
        #panel select {
          width: 100px;
        }
      }
    </style>
  </head>
  <body data-api-url="{{apiUrl}}">
    <div id="root"></div>
    <form id="panel"><strong>Simulated phone</strong></form>
    <script>
      // SQLite starts while the bundle loads.
      window.sqliteWorker = new Worker('/dev/standIns/sqliteWorker.mjs', {
        type: 'module',
      });
    </script>
    <script src="{{bundleUrl}}"></script>
  </body>
</html>
