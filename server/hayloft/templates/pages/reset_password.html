{% extends "pages/layout.html" %}
{% from "pages/macros.html" import render_form %}

{% block title %}Set a new password{% endblock %}
{% block description %}For <strong>{{ email }}</strong>{% endblock %}

{% block content %}
  {% call render_form(form, "Save password") %}
    {# Tells a password manager which saved login to update. #}
    <input type="email" autocomplete="username" value="{{ email }}" hidden>
  {% endcall %}
  <p class="footnote">You’ll sign in again on each of your phones. Entries that are waiting to sync are kept.</p>
{% endblock %}
