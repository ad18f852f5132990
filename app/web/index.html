<!doctype html>
<html lang="vi">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="theme-color" content="#F2F3F7" media="(prefers-color-scheme: light)" />
    <meta name="theme-color" content="#0D0F13" media="(prefers-color-scheme: dark)" />
    <link rel="icon" href="/icon.svg" />
    <link rel="apple-touch-icon" href="/icon-512.png" />
    <title>Erp System</title>
  </head>
  <body>
    <div id="root"></div>
    <script type="module" src="/main.tsx"></script>
  </body>
</html>
