<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <meta name="robots" content="noindex">
    <meta name="theme-color" content="#cfe6ea" media="(prefers-color-scheme: light)">
    <meta name="theme-color" content="#152233" media="(prefers-color-scheme: dark)">
    <title>{{ self.title() }} · Hayloft</title>
    <link rel="icon" href="{{ url_for('static', filename='icon.svg') }}">
    <link rel="preload" href="{{ url_for('static', filename='fonts/nunito-latin.woff2') }}" as="font" type="font/woff2" crossorigin>
    <link rel="stylesheet" href="{{ url_for('static', filename='theme.css') }}">
    <link rel="stylesheet" href="{{ url_for('static', filename='pages.css') }}">
    <script type="module" src="{{ url_for('static', filename='forms.js') }}"></script>
  </head>
  <body>
    {% include "pages/artwork.svg" %}
    <main>
      <header class="heading">
        <p class="brand">Hayloft</p>
        <h1>{% block title required %}{% endblock %}</h1>
        <p class="description">{% block description required %}{% endblock %}</p>
      </header>
      {% block content %}{% endblock %}
    </main>
  </body>
</html>
