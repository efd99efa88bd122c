{% extends "pages/layout.html" %}
{% from "pages/macros.html" import render_form %}

{% block title %}Sign in{% endblock %}
{% block description %}Every meal, dose and vet visit, shared with everyone who cares for your rabbits.{% endblock %}

{% block content %}
  {{ render_form(form, "Sign in") }}
  <a class="link" href="{{ url_for('password_reset.show_reset_request_form', **get_oauth_parameters()) }}">Forgot your password?</a>
  <p class="divider">New to Hayloft?</p>
  <a class="button button-outlined" href="{{ url_for('sign_in.show_registration_form', **get_oauth_parameters()) }}">Create an account</a>
{% endblock %}
