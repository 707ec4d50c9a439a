<!DOCTYPE html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Pegboard</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="/preview.css" />
  </head>
  <body>
    <div id="root">
      <div class="loading">
        <h1>Pegboard</h1>
        <progress aria-label="Building the preview"></progress>
        <p>Building the preview. The first build takes about a minute.</p>
      </div>
    </div>
    <script
      defer
      src="/dev/preview/index.bundle?platform=web&dev=true"
    ></script>
  </body>
</html>
