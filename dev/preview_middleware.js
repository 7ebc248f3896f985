// The script is a classic one: hot reloading finds the bundle's address in
// document.currentScript, which is null in a module.
function renderPreviewPage(isProduction) {
  return `<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Memoniwa</title>
    <link rel="icon" href="data:," />
    <style>
      html, body, #root { height: 100%; margin: 0; overflow: hidden; }
      :root { color-scheme: light dark; }
      #root { display: flex; }
      input:focus, textarea:focus { outline: none; }
    </style>
  </head>
  <body>
    <div id="root"></div>
    <script src="/dev/index.bundle?platform=web&dev=${!isProduction}"></script>
  </body>
</html>`;
}

/** Wraps Metro's `middleware` so that it also answers `/preview`. */
function addPreviewRoute(middleware) {
  return (request, response, next) => {
    const {pathname, searchParams} = new URL(request.url, 'http://localhost');
    if (pathname !== '/preview') {
      return middleware(request, response, next);
    }
    response.setHeader('Content-Type', 'text/html; charset=utf-8');
    return response.end(renderPreviewPage(searchParams.has('production')));
  };
}

module.exports = {addPreviewRoute};
