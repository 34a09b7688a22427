<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="color-scheme" content="light dark" />
    <meta name="robots" content="noindex" />
    <link rel="icon" href="data:," />
    <title>$title · Warmlist</title>
    <style>
      $font_faces
    </style>
    <style>
      /* The colours are those of LOOK.md. */
      :root {
        --background: #f3efe7;
        --surface: #ffffff;
        --outline: #e0dacb;
        --text-primary: #14211d;
        --text-secondary: #5a6963;
        --primary: #ff7a47;
        --on-primary: #2a0e03;
      }
      @media (prefers-color-scheme: dark) {
        :root {
          --background: #0d1614;
          --surface: #172421;
          --outline: #273833;
          --text-primary: #ecf0ed;
          --text-secondary: #9aa9a2;
          --primary: #ff8a5c;
        }
      }
      body {
        margin: 0;
        padding: 14vh 16px 32px;
        background: var(--background);
        color: var(--text-primary);
        font-family: Sora, system-ui, sans-serif;
      }
      main {
        max-width: 420px;
        margin: 0 auto;
      }
      .wordmark {
        margin: 0 4px 24px;
        font-size: 1.5rem;
        font-weight: 700;
        letter-spacing: -0.04em;
      }
      .wordmark::after {
        content: '';
        display: inline-block;
        width: 0.38em;
        height: 0.38em;
        margin-left: 2px;
        border-radius: 50%;
        background: var(--primary);
      }
      .card {
        padding: 24px;
        border: 1px solid var(--outline);
        border-radius: 14px;
        background: var(--surface);
      }
      h1 {
        margin: 0 0 8px;
        font-size: 1.5rem;
        line-height: 1.2;
        letter-spacing: -0.03em;
      }
      p {
        margin: 0;
        color: var(--text-secondary);
        font-size: 0.9375rem;
        line-height: 1.5;
      }
      button {
        width: 100%;
        min-height: 52px;
        margin-top: 24px;
        border: 0;
        border-radius: 10px;
        background: var(--primary);
        color: var(--on-primary);
        font: inherit;
        font-weight: 700;
        cursor: pointer;
      }
      button:active {
        opacity: 0.8;
      }
      button:focus-visible {
        outline: 2px solid var(--text-primary);
        outline-offset: 2px;
      }
    </style>
  </head>
  <body>
    <main>
      <div class="wordmark">warmlist</div>
      <div class="card">
        <h1>$title</h1>
        <p>$text</p>
        $form
      </div>
    </main>
  </body>
</html>
