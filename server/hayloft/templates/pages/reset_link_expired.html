{% extends "pages/layout.html" %}

{% block title %}This link has expired{% endblock %}
{% block description %}A reset link works once, and for one hour.{% endblock %}

{% block content %}
  <a class="button" href="{{ url_for('password_reset.show_reset_request_form') }}">Get a new link</a>
{% endblock %}
