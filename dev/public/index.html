<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <title>Dotory</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="/preview.css" />
    <!-- Lists then render their next rows on a timer, as on a phone, instead of waiting for an idle browser. -->
    <script>
      delete window.requestIdleCallback;
    </script>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
