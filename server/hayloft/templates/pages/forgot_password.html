{% extends "pages/layout.html" %}
{% from "pages/macros.html" import render_form %}

{% block title %}Reset your password{% endblock %}
{% block description %}Enter your email and we’ll send you a link to choose a new one.{% endblock %}

{% block content %}
  {{ render_form(form, "Send reset link") }}
  {% if get_oauth_parameters() %}
    <a class="link" href="{{ url_for('sign_in.show_sign_in_form', **get_oauth_parameters()) }}">Back to sign in</a>
  {% endif %}
{% endblock %}
