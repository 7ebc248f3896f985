<!doctype html>
<html lang="{{ language }}">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <meta name="color-scheme" content="light dark">
    <meta name="robots" content="noindex">
    <meta property="og:site_name" content="{{ strings.app_name }}">
    <meta property="og:title" content="{{ title }}">
    <meta property="og:description" content="{{ description }}">
    <title>{{ title }} · {{ strings.app_name }}</title>
    <link rel="icon" href="data:,">
    <style nonce="{{ csp_nonce }}">{% include "links/page.css" %}</style>
  </head>
  <body>
    <header>{{ strings.app_name }}</header>
    {% include "links/garden.svg" %}
    <main>
      <h1>{{ title }}</h1>
      <p id="description">{{ description }}</p>
      <p id="incomplete-notice" class="notice" hidden>{{ strings.incomplete }}</p>
      <noscript><p class="notice">{{ strings.no_script }}</p></noscript>
      <div class="actions">
        <a id="open-link" class="button primary" data-scheme="{{ url_scheme }}" hidden>{{ strings.open }}</a>
        <button id="copy-button" class="button" type="button" aria-live="polite" data-copied-label="{{ strings.copied }}" hidden>{{ strings.copy }}</button>
        <p id="copy-failure-notice" class="notice" role="alert" hidden>
          {{ strings.copy_failed }} <code id="link-text"></code>
        </p>
      </div>
      {% if app_store_url or play_store_url %}
        <section class="stores">
          <p>{{ strings.install }}</p>
          {% if app_store_url %}<a href="{{ app_store_url }}" rel="noreferrer">App Store</a>{% endif %}
          {% if play_store_url %}<a href="{{ play_store_url }}" rel="noreferrer">Google Play</a>{% endif %}
        </section>
      {% endif %}
    </main>
    <footer>{{ strings.privacy }}</footer>
    <script type="module" nonce="{{ csp_nonce }}">{% include "links/page.js" %}</script>
  </body>
</html>
