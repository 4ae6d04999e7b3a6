{% import "monitor/macros.html" as macros with context %}
<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <title>{{ summary.event_name }} · Gateline monitor</title>
    <link rel="icon" href="../../../monitor-assets/mark.svg">
    <link rel="stylesheet" href="../../../monitor-assets/theme.css">
    <link rel="stylesheet" href="../../../monitor-assets/layout.css">
    <link rel="stylesheet" href="../../../monitor-assets/cards.css">
  </head>
  <body>
    <svg class="definitions" width="0" height="0" aria-hidden="true">
      <linearGradient id="progress-gradient">
        <stop class="gradient-start"/><stop class="gradient-end" offset="1"/>
      </linearGradient>
    </svg>
    <main id="monitor">
      <header class="page-header">
        <img src="../../../monitor-assets/mark.svg" width="48" height="48" alt="Gateline">
        <div>
          <h1><bdi>{{ summary.event_name }}</bdi></h1>
          <p class="muted">{{ summary | period }}</p>
        </div>
        <p class="freshness">
          <span class="badge success when-live">Live</span>
          <span class="badge danger when-stale">Not updating</span>
          <span class="muted">Updated <time>{{ summary.generated_at | precise_time }}</time></span>
        </p>
      </header>

      <p class="notice danger when-stale" role="alert">
        <strong>These numbers are out of date.</strong>
        <span>The last update was at {{ summary.generated_at | precise_time }}. Check your connection, or reload the page if the monitor key has changed.</span>
      </p>
      {% if summary.is_provisional %}
      <p class="notice warning">
        <strong>Totals are provisional.</strong>
        <span>{{ summary | provisional_reason }}</span>
      </p>
      {% endif %}

      <div class="columns overview">
        {% include "monitor/totals.html" %}
        {% include "monitor/arrivals.html" %}
      </div>
      {% include "monitor/breakdowns.html" %}
      {% include "monitor/devices.html" %}
      {% include "monitor/scans.html" %}
      <footer>Gateline monitor · read-only · times in {{ summary.time_zone }}</footer>
    </main>
    <script nonce="{{ nonce }}">
      // A meta refresh would replace the last numbers with the browser's error page during an outage.
      async function refreshPage() {
        // fetch refuses a URL that holds credentials, as the document's URL may.
        const html = await fetch(location.origin + location.pathname, { signal: AbortSignal.timeout(10000) })
          .then((response) => response.text())
          .catch(() => '');
        const content = new DOMParser().parseFromString(html, 'text/html').getElementById('monitor');
        if (content) document.getElementById('monitor').replaceWith(content);
        document.body.toggleAttribute('data-stale', !content);
        setTimeout(refreshPage, 5000);
      }
      setTimeout(refreshPage, 5000);
    </script>
  </body>
</html>
