import type { FastifyInstance } from 'fastify';

const PAGE = `<!doctype html>
<html lang="en">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="robots" content="noindex">
<title>Sign in to Youth Ministry</title>
<style>
  body { margin: 0; min-height: 100vh; display: grid; place-items: center; font: 17px/1.4 system-ui, sans-serif;
    background: linear-gradient(135deg, #4338ca, #6366f1 60%, #8b5cf6); }
  main { margin: 16px; padding: 24px; max-width: 380px; border-radius: 28px; background: #fff; color: #171717; text-align: center; }
  h1 { margin: 0; font-size: 22px; }
  p { color: #525252; }
  a { display: block; margin-top: 12px; padding: 14px; border-radius: 12px; font-weight: 600; text-decoration: none;
    background: #e9e9ec; color: #171717; }
  a:active { opacity: 0.7; }
  #app { background: #0f3460; color: #fff; }
</style>
<main>
  <h1>Sign in to Youth Ministry</h1>
  <p>This link works once, so open it on the device that you want to use.</p>
  <a id="app">Open the phone app</a>
  <a id="browser">Continue in this browser</a>
</main>
<script src="/link.js"></script>
</html>`;

const SCRIPT = `function point() {
  const query = new URLSearchParams({ server: location.origin, token: location.hash.slice(1) });
  document.getElementById('app').href = 'youthministry://link?' + query;
  document.getElementById('browser').href = '/app/link' + location.hash;
}
point();
addEventListener('hashchange', point);`;

/**
 * Where a sign-in link leads. Mail clients strip an app's own scheme, and scanners open every link, so
 * this page never sees the token and spends nothing: it waits for a tap.
 */
export function serveLinkPage(app: FastifyInstance): void {
  const hidden = { schema: { hide: true } };
  app.get('/link', hidden, (_request, reply) => reply.type('text/html; charset=utf-8').send(PAGE));
  app.get('/link.js', hidden, (_request, reply) => reply.type('text/javascript; charset=utf-8').send(SCRIPT));
}
