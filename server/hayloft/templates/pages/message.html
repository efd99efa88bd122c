{% extends "pages/layout.html" %}

{% block title %}{{ title }}{% endblock %}
{% block description %}{{ description }}{% endblock %}

{% block content %}
  <a class="button" href="{{ app_url }}">Open Hayloft</a>
{% endblock %}
