<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <meta name="theme-color" content="#12264A" />
    <meta name="robots" content="noindex" />
    <title>Organization Workflow Management</title>
    <link rel="icon" href="/favicon.svg" type="image/svg+xml" />
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
        background: #f2f4f8;
      }
      #root {
        display: flex;
      }
      /* Rows run to the edge of their section, which would cut off a ring drawn outside them. */
      :focus-visible {
        outline-offset: -2px;
      }
      /* Two tones, since the browser's dark ring cannot be seen on a navy button. */
      [role='button']:focus-visible {
        box-shadow: inset 0 0 0 2px var(--ring-outside, #12264a);
        outline: 2px solid var(--ring-inside, #fff);
        outline-offset: -4px;
      }
      @media (prefers-color-scheme: dark) {
        :root {
          --ring-outside: #fff;
          --ring-inside: #12264a;
        }
        body {
          background: #0a111f;
        }
      }
    </style>
  </head>
  <body>
    <noscript>This app needs JavaScript. Cette application a besoin de JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
