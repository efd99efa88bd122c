{% extends "pages/layout.html" %}
{% from "pages/macros.html" import render_form %}

{% block title %}Create your account{% endblock %}
{% block description %}Then start a household, or join one with an invite code.{% endblock %}

{% block content %}
  {{ render_form(form, "Create account") }}
  <a class="link" href="{{ url_for('sign_in.show_sign_in_form', **get_oauth_parameters()) }}">I already have an account</a>
{% endblock %}
