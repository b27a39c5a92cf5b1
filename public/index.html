<!doctype html>
<!-- Expo fills in the language, title, description, theme colour and favicon from app.json. -->
<html lang="%LANG_ISO_CODE%">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="color-scheme" content="dark" />
    <meta name="apple-mobile-web-app-status-bar-style" content="black-translucent" />
    <title>%WEB_TITLE%</title>
    <link rel="manifest" href="/manifest.webmanifest" />
    <link rel="apple-touch-icon" href="/icons/apple-touch-icon.png" />
    <style>
      html,
      body {
        height: 100%;
        margin: 0;
        background: #0b0e1e;
      }
      body {
        overflow: hidden;
        overscroll-behavior: none;
      }
      #root {
        display: flex;
        height: 100%;
      }
      * {
        scrollbar-width: thin;
        scrollbar-color: #363e5a transparent;
      }
      :focus-visible {
        outline: 2px solid #a594ff;
        outline-offset: 2px;
      }
      /* A segment of a segmented control clips what lies outside it. */
      [role='group'] :focus-visible {
        outline-color: #fff;
        outline-offset: -6px;
      }
      h1:focus-visible {
        outline: none;
      }
      #splash {
        margin: auto;
        padding: 24px;
        color: #b8c5d9;
        font-family: system-ui, sans-serif;
        text-align: center;
      }
    </style>
  </head>
  <body>
    <div id="root">
      <!-- React replaces this element when it mounts. -->
      <div id="splash">
        <svg width="96" height="96" viewBox="0 0 100 100" role="img" aria-label="Kitted">
          <rect width="100" height="100" rx="26" fill="#7B61FF" />
          <path d="M25 23h14v54H25zM42 48.5L60 23h17L58 48.5z" fill="#FFFFFF" />
          <path d="M42 51.5h16L78 77H61z" fill="#FF8A00" />
        </svg>
        <noscript>
          <p>
            Kitted needs JavaScript. Turn it on in your browser’s settings, then reload this page.
          </p>
        </noscript>
      </div>
    </div>
  </body>
</html>
