{% extends "pages/layout.html" %}
{% from "pages/macros.html" import render_form %}

{% block title %}Confirm your email{% endblock %}
{% block description %}We’ll send urgent alerts and medication reminders to <strong>{{ email }}</strong>.{% endblock %}

{% block content %}
  {{ render_form(form, "Confirm email") }}
  <p class="footnote">If you didn’t create a Hayloft account, you can close this page.</p>
{% endblock %}
