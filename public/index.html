<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <title>%WEB_TITLE%</title>
    <meta
      name="description"
      content="An offline egg cookbook with boiled-egg timers, and recipes that scale from one plate to a full table."
    />
    <meta name="theme-color" media="(prefers-color-scheme: light)" content="#EFE6DA" />
    <meta name="theme-color" media="(prefers-color-scheme: dark)" content="#2A1D15" />
    <meta name="apple-mobile-web-app-title" content="Egg Recipes" />
    <link rel="apple-touch-icon" href="/icons/apple-touch-icon.png" />
    <style id="expo-reset">
      html,
      body {
        height: 100%;
        color-scheme: light dark;
        background-color: #e2d6c7;
      }
      /* The app's own scroll views do the scrolling. */
      body {
        overflow: hidden;
      }
      #root {
        display: flex;
        height: 100%;
        flex: 1;
      }
      @media (prefers-color-scheme: dark) {
        html,
        body {
          background-color: #1c130e;
        }
      }
      /* A dark ring between two light ones shows on cream and on chocolate. */
      :focus-visible {
        outline: 2px solid #2b1709 !important;
        outline-offset: 1px !important;
        box-shadow: 0 0 0 5px #fffaf2 !important;
      }
    </style>
  </head>
  <body>
    <noscript>You need to enable JavaScript to run this app.</noscript>
    <div id="root"></div>
  </body>
</html>
