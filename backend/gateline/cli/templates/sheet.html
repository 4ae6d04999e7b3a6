<!doctype html>
<html lang="en">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <meta http-equiv="Content-Security-Policy" content="default-src 'none'; style-src 'unsafe-inline'; font-src data:; img-src data:">
  <title>{% block title %}{% endblock %} · {{ event_name }}</title>
  <style>
{% include "sheet.css" %}
  </style>
</head>
<body>
  <header class="introduction">
    <h1><span class="mark"></span>{{ self.title() }}</h1>
    <p>{% block introduction %}{% endblock %}</p>
  </header>
  <main>
    {% for card in cards %}
    <article class="card">
      <header>
        <span class="mark"></span>
        <div>
          <h2 dir="auto">{{ event_name }}</h2>
          <p>{{ event_period }}</p>
        </div>
      </header>
      {% block card scoped %}{% endblock %}
    </article>
    {% endfor %}
  </main>
</body>
</html>
