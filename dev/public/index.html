<!doctype html>
<html lang="%LANG_ISO_CODE%">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <link rel="icon" href="data:," />
    <title>%WEB_TITLE%</title>
    <style>
      html,
      body {
        height: 100%;
        margin: 0;
        overflow: hidden;
      }

      #root {
        position: relative;
        display: flex;
        height: 100%;
        overflow: clip;
      }

      /* A window that is wider than a phone shows the app in a phone-sized frame. */
      @media (min-width: 500px) {
        body {
          display: flex;
          align-items: center;
          justify-content: center;
          background: #3b3b40;
        }

        #root {
          width: 390px;
          height: min(844px, 100% - 40px);
          border: 10px solid #050505;
          border-radius: 36px;
          background: #141414;
          box-shadow: 0 24px 64px #0008;
        }
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
