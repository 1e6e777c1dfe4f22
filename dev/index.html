<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover"
    />
    <title>Ridgebook</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="./preview.css" />
  </head>
  <body>
    <div id="root"></div>
    <template id="wide-layout">
      <main class="wide-layout">
        <iframe title="Ridgebook at phone size"></iframe>
        <nav>
          <h1>Ridgebook preview</h1>
          <a href="?">Your own data</a>
          <a href="?data=sample">Sample routes</a>
          <a href="?data=large">A lifetime of walks</a>
          <a href="?data=sample&today=2026-04-15">Today is 15 April 2026</a>
          <a href="?data=sample&fail=write">Saving fails</a>
          <a href="?fail=open">The database won't open</a>
          <a href="?data=sample&fontScale=2"
            >200% text (needs mobile emulation)</a
          >
        </nav>
      </main>
    </template>
    <script type="module" src="./main.tsx"></script>
  </body>
</html>
